import { quoteOf } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { savedText } from '../../../../dev/testing/app/inspect';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, changed, deleted, general } from '../../../../dev/testing/fixtures';

const question = aMessage('What is the door code?');

async function startWithDraft() {
  const phone = await startPhone({ messages: [question] });
  await phone.untilLoaded();
  phone.services.drafts.update(general.id, { text: 'It is', replyTo: quoteOf(question) });
  return { phone, draft: () => phone.services.drafts.of(general.id) };
}

it('keeps the text and the message replied to across a restart', async () => {
  const { phone, draft } = await startWithDraft();
  await phone.restart();
  expect(draft()).toMatchObject({ text: 'It is', replyTo: quoteOf(question) });
});

it('starts although a saved draft cannot be read', async () => {
  const { phone, draft } = await startWithDraft();
  await phone.device.storage.write('draft/broken', '{"te');
  await phone.restart();
  expect(draft().text).toBe('It is');
});

describe('the quote', () => {
  it('follows an edit', async () => {
    const { phone, draft } = await startWithDraft();
    phone.services.history.receive([changed(question, { body: 'And the gate?' })]);
    expect(draft().replyTo?.body).toBe('And the gate?');
  });

  it('leaves the phone when its message is deleted', async () => {
    const { phone } = await startWithDraft();
    phone.services.history.receive([deleted(question)]);
    expect(await savedText(phone.device)).not.toContain('door code');
  });

  it('is emptied on reconnecting, when no change told of the deletion', async () => {
    const { phone, draft } = await startWithDraft();
    await phone.goOffline();
    phone.server.answer('get', '/conversations/:id/messages', () => ({
      messages: [deleted(question)],
    }));
    await phone.goOnline();
    await waitFor(() => expect(draft().replyTo).toMatchObject({ body: '', deleted: true }));
  });
});

describe('handing a draft over', () => {
  it('leaves what is typed meanwhile', async () => {
    const { phone, draft } = await startWithDraft();
    const handing = phone.services.drafts.handOver(general.id, () => Promise.resolve());
    phone.services.drafts.update(general.id, { text: 'Next' });
    await handing;
    expect(draft()).toMatchObject({ text: 'Next', replyTo: null });
  });

  it('gives it back, ahead of what was typed meanwhile, if it cannot be queued', async () => {
    const { phone, draft } = await startWithDraft();
    const handing = phone.services.drafts.handOver(general.id, () =>
      Promise.reject(new Error('Full')),
    );
    phone.services.drafts.update(general.id, { text: 'Next' });
    await expect(handing).rejects.toThrow('Full');
    expect(draft()).toMatchObject({ text: 'It is\nNext', replyTo: quoteOf(question) });
  });

  it('loses nothing if the app is killed before it is queued', async () => {
    const { phone, draft } = await startWithDraft();
    void phone.services.drafts.handOver(general.id, () => new Promise(() => undefined));
    await phone.restart();
    expect(draft().text).toBe('It is');
  });
});
