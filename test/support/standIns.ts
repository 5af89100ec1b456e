import type { ServiceName } from '@pilotlight/domain';
import { startStandIns, type StandIns } from '../../dev/standIns';
import type { TestShop } from './shop';

export { startStandIns, testCards, type StandIns } from '../../dev/standIns';

/** Connects a shop to the stand-ins, and gives the line on which customers call and text it. */
export const connectStandIns = (
  { owner }: TestShop,
  standIns: StandIns,
  services: ServiceName[] = ['mail', 'phoneLine', 'cardProcessor'],
) => standIns.connect(owner.serverUrl, owner.session, services);

/** For Jest: one set for the whole file, emptied and back to normal before each test. */
export function standInsForThisFile(): StandIns {
  const standIns = {} as StandIns;
  beforeAll(async () => {
    Object.assign(standIns, await startStandIns());
  });
  beforeEach(() => standIns.reset());
  afterAll(() => standIns.close());
  return standIns;
}
