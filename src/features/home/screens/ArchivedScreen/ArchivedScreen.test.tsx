import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { aRoom, general } from '../../../../../dev/testing/fixtures';

const movingDay = aRoom('Moving day', { archived: true });

it('has no row on Home while nothing is archived', async () => {
  await renderApp();
  expect(screen.queryByText('Archived')).toBeNull();
});

it('holds the rooms that Home leaves out', async () => {
  await renderApp({ conversations: [general, movingDay] });
  expect(screen.queryByText('Moving day')).toBeNull();
  await pressButton('Archived');
  expect(screen.getByText('Moving day')).toBeVisible();
  expect(screen.queryByText('General')).toBeNull();
});

it('says so when its last room is brought back', async () => {
  const { server } = await renderApp({ conversations: [general, movingDay] });
  await pressButton('Archived');
  server.socket.play({ type: 'conversation', conversation: { ...movingDay, archived: false } });
  expect(await screen.findByText('Nothing is archived')).toBeVisible();
});
