import { enterInvite } from '../../../e2e/steps/joining';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, capture }) => {
  const phone = await stage.newPhone();
  await phone.launch();
  await phone.button('Continue').waitFor();
  await capture(phone, 'welcome');

  await enterInvite(phone, (await stage.server.invite()).link);
  await phone.labelled('Username').fill('noor');
  await phone.labelled('Display name').fill('Noor');
  await capture(phone, 'create-account');
};
