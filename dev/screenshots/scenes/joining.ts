import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, capture }) => {
  const phone = await stage.newPhone();
  await phone.launch();
  await phone.button('Continue').waitFor();
  await capture(phone, 'welcome');
};
