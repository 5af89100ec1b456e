import { randomUUID } from 'node:crypto';
import { editWage } from '@pilotlight/domain';
import type { FullShop } from '.';
import { call, queued, succeeded } from '../account';
import { cash } from '../books';

export async function fillPeople({
  server,
  shop,
  owner,
  tech,
  colleague,
  plants,
}: FullShop) {
  for (const { id } of [tech, colleague]) {
    await owner.save(
      editWage.with({
        id,
        hourlyRateCents: plants.cents('an hourly rate', 'runPayroll'),
        salaryCents: plants.cents('a salary', 'runPayroll'),
      }),
    );
  }

  const leaver = await shop.hire('tech', { name: 'Lee Varga' });
  await owner.patch(`/users/${leaver.id}`, { active: false });
  succeeded(
    await call(`${server.url}/auth/hand-in`, 'POST', {
      refreshToken: leaver.session.refreshToken,
      userId: leaver.id,
      items: [
        queued(
          cash(randomUUID(), plants.cents('handed-in cash', 'manageShop')),
        ),
      ],
    }),
  );
}
