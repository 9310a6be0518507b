import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, general } from '../../../../dev/testing/fixtures';
import { HIGHLIGHT_MILLISECONDS, Jumps } from './Jumps';

it('keeps a highlight that has not been drawn yet', async () => {
  const message = aMessage('Long ago');
  const phone = await startPhone({ messages: [message] });
  await phone.untilLoaded();
  const jumps = new Jumps(phone.services.client, phone.services.history, general.id);

  await jumps.toMessage(message.id);
  await phone.advance(HIGHLIGHT_MILLISECONDS);

  expect(jumps.store.getState().highlightedId).toBe(message.id);
});
