import { expectPictureIn, holdMicrophone } from '../../../e2e/steps/media';
import { openConversation, tab } from '../../../e2e/steps/navigation';
import { shareTheEvening } from '../../sample/episodes/media';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  const photo = phone.button(/^Photo, From the roof/);
  await tab(phone, 'Media').tap();
  await expectPictureIn(phone.button(/^Photo, Valley/));
  await capture(phone, 'media');

  await photo.tap();
  await expectPictureIn(phone.page.getByRole('img', { name: /^Photo, From the roof/ }));
  await capture(phone, 'media-viewer');

  // Once more, so that they are the room's newest messages.
  await shareTheEvening(group);
  await phone.button('Close').tap();
  await tab(phone, 'Rooms').tap();
  await openConversation(phone, 'Trips');
  await expectPictureIn(photo.last());
  await holdMicrophone(phone, 3);
  await capture(phone, 'recording');
};
