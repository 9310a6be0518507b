import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../../../dev/standIns/memoryDevice';
import { fillIn, pressButton } from '../../../../dev/testing/app/forms';
import { renderWithKit } from '../../../../dev/testing/renderWithKit';
import { EmojiPicker } from './EmojiPicker';

configure({ asyncUtilTimeout: 15_000 });

async function openPicker(device = createMemoryDevice()) {
  const onPick = jest.fn();
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderWithKit(
    <QueryClientProvider client={queries}>
      <EmojiPicker onPick={onPick} />
    </QueryClientProvider>,
    device,
  );
  await screen.findByText('Smileys');
  return { device, onPick };
}

it('draws only the emoji near the screen', async () => {
  await openPicker();
  expect(screen.getByText('😀')).toBeOnTheScreen();
  expect(screen.queryByText('🍕')).toBeNull();
});

it('offers what was picked under Recently used, also after a restart', async () => {
  const { device } = await openPicker();
  await fillIn({ 'Search emoji': 'pizza' });
  await pressButton('pizza');
  screen.unmount();

  await openPicker(device.restart());
  expect(screen.getByText('Recently used')).toBeOnTheScreen();
  expect(screen.getByText('🍕')).toBeOnTheScreen();
});

it('picks in the chosen skin tone', async () => {
  const { onPick } = await openPicker();
  await fillIn({ 'Search emoji': 'thumbs up' });
  await pressButton('Choose a skin tone');
  await pressButton('Dark skin tone');
  await screen.findByText('👍🏿');
  await pressButton('thumbs up');
  expect(onPick).toHaveBeenCalledWith('👍🏿');
});

it('says when nothing matches', async () => {
  await openPicker();
  await fillIn({ 'Search emoji': 'porchlight' });
  expect(screen.getByText('No emoji by that name')).toBeOnTheScreen();
});
