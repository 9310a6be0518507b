import { screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderSetting } from '../../../../../dev/testing/app/settings';
import { sam } from '../../../../../dev/testing/fixtures';

const samWithPhoto = { ...sam, avatarUrl: 'https://chat.example/avatars/1' };

describe('the display name', () => {
  it('shows in Settings once it is saved', async () => {
    const { server } = await renderSetting('Edit profile');
    server.answer('patch', '/account', () => ({ ...sam, displayName: 'Sammy' }));
    await fillIn({ 'Display name': ' Sammy ' });
    await pressButton('Save');

    expect(await screen.findByText('Sammy')).toBeVisible();
    expect(server.bodiesSent('patch', '/account')).toEqual([{ displayName: 'Sammy' }]);
  });

  it('stays in its field when the save fails', async () => {
    const { server } = await renderSetting('Edit profile');
    server.answerWithPage('patch', '/account', 502);
    await fillIn({ 'Display name': 'Sammy' });
    await pressButton('Save');

    expect(await screen.findByText(/^The server isn’t answering/)).toBeVisible();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sammy');
  });

  it('is not dropped without a question', async () => {
    await renderSetting('Edit profile');
    await fillIn({ 'Display name': 'Sammy' });
    await pressButton('Back');

    expect(await screen.findByText('Discard your new name?')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  async function choosePhoto(respond: () => unknown) {
    const { device, server } = await renderSetting('Edit profile');
    device.pickers.choice = [device.files.add('me.jpg')];
    server.answer('post', '/account/avatar', respond);
    await pressButton('Choose photo');
  }

  it('is saved once it is chosen', async () => {
    await choosePhoto(() => samWithPhoto);
    expect(await screen.findByText('Remove photo')).toBeVisible();
  });

  it('is refused in the server’s words', async () => {
    await choosePhoto(() => refuse('invalid', 'That picture cannot be read.'));
    expect(await screen.findByText('That picture cannot be read.')).toBeVisible();
  });

  it('is refused when the phone finds it too large', async () => {
    const { device } = await renderSetting('Edit profile');
    device.pickers.choice = [{ fileName: 'me.gif', refusal: 'tooLarge' }];
    await pressButton('Choose photo');
    expect(await screen.findByText(/^That photo is too large/)).toBeVisible();
  });

  it('can be removed', async () => {
    const { server } = await renderSetting('Edit profile', { members: [samWithPhoto] });
    server.answer('delete', '/account/avatar', () => sam);
    await pressButton('Remove photo');
    await waitFor(() => expect(screen.queryByText('Remove photo')).not.toBeOnTheScreen());
  });
});
