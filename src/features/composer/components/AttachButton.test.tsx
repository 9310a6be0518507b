import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/forms';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { renderConversation, sendMessage } from '../../../../dev/testing/app/renderConversation';
import type { PickedFile } from '../../../shared/device/pickers';

async function attach(names: string[], ...refused: PickedFile[]) {
  const { phone } = await renderConversation();
  const { files, pickers } = phone.device;
  phone.server.answer('post', '/attachments', heldAnswer().respond);
  pickers.choice = [...names.map((name) => files.add(name)), ...refused];
  await pressButton('Attach');
  await pressButton('Photo library');
  await screen.findByRole('button', { name: `Remove ${names[0]}` });
  return phone;
}

it('sends the previews that were not removed, with their caption', async () => {
  const phone = await attach(['lake.jpg', 'thumb.jpg']);

  await pressButton('Remove thumb.jpg');
  await sendMessage('The lake');

  expect(phone.entries).toMatchObject([{ body: 'The lake', files: [{ fileName: 'lake.jpg' }] }]);
  expect(phone.device.files.paths).toHaveLength(1);
});

describe('an upload', () => {
  async function startUpload() {
    const phone = await attach(['lake.jpg']);
    await pressButton('Send');
    await waitFor(() => expect(phone.device.files.uploads).toHaveLength(1));
    return phone;
  }

  it('shows its progress', async () => {
    const phone = await startUpload();

    act(() => phone.device.files.uploads[0]!.onProgress(0.5));

    expect(screen.getByText('Uploading 50%')).toBeOnTheScreen();
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const phone = await startUpload();

    await pressButton('Cancel upload');
    await pressButton('Delete');

    await waitFor(() => expect(phone.device.files.paths).toEqual([]));
    expect(phone.entries).toEqual([]);
  });
});

it('refuses a file over 100 MB by its name, and keeps the others', async () => {
  await attach(['lake.jpg'], { fileName: 'Wedding.mov', refusal: 'tooLarge' });

  expect(screen.getByText('“Wedding.mov” is over 100 MB, so it can’t be sent.')).toBeOnTheScreen();
});

it('says where a refused video from the camera went', async () => {
  await attach(['lake.jpg'], { fileName: 'VID.mov', refusal: 'tooLarge', isSavedToPhotos: true });

  expect(screen.getByText(/It’s in your photos, where you can trim it\./)).toBeOnTheScreen();
});

it('refuses many large files in one sentence, which leaves the composer on the screen', async () => {
  const films = ['Vows.mov', 'Speech.mov', 'Dance.mov'].map((fileName): PickedFile => ({
    fileName,
    refusal: 'tooLarge',
  }));

  await attach(['lake.jpg'], ...films);

  expect(screen.getByRole('alert')).toHaveTextContent(
    '“Vows.mov” and 2 more are over 100 MB, so they can’t be sent.',
  );
});

it('takes ten files, and says that it left out the rest', async () => {
  const phone = await attach(Array.from({ length: 12 }, (_, index) => `${index}.jpg`));

  expect(screen.getByText(/the last 2 were left out/)).toBeOnTheScreen();
  expect(phone.device.files.paths).toHaveLength(10);
});

it('explains a refused camera, with a way to Settings', async () => {
  const { permissions, pickers } = (await renderConversation()).phone.device;
  permissions.denied.add('camera');

  await pressButton('Attach');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(permissions.hasOpenedSettings).toBe(true);
  expect(pickers.opened).toEqual([]);
});
