import { use } from 'react';
import { useIsWide } from '../../shared/components';
import { Menu } from '../../shared/navigation';

const roomFrom = 1280;
const most = 3;

/** The screens of More that stand beside the tabs in a wide top bar. */
export function useTopBarExtras() {
  const roomy = useIsWide(roomFrom);
  return use(Menu)
    .filter(item => roomy && item.topBar)
    .slice(0, most);
}
