import { tab } from '../../../e2e/steps/navigation';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  await group.people.sam.post('/invites', { expiresInDays: 1, maxUses: 1 }).expect(201);
  const phone = await stage.phoneOf(group.people.sam);
  await tab(phone, 'Settings').tap();
  await phone.button('Host Admin').waitFor();
  await capture(phone, 'settings');

  await group.people.sam.post('/invites', { expiresInDays: 7, maxUses: 10 }).expect(201);
  await phone.button('Host Admin').tap();
  await phone.labelled('QR code of the invite').waitFor();
  await capture(phone, 'host-admin');
};
