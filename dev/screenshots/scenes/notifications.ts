import { signIn } from '../../../e2e/steps/joining';
import {
  openNotifications,
  setNotificationSystem,
  switchNamed,
} from '../../../e2e/steps/notifications';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.newPhone();
  await setNotificationSystem(phone, { permission: 'unasked', canStayConnected: true });
  await phone.launch();
  await signIn(phone, stage.server.url, group.people.sam.user.username);
  await phone.button('Stay connected').tap();
  await openNotifications(phone);
  await switchNamed(phone, 'Stay connected', true).waitFor();
  await capture(phone, 'notifications');
};
