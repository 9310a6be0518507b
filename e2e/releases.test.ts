import { DAY } from '@porchlight/contract';
import { releaseClock, RELEASES, upgradeFrom } from '../dev/releases/fixtures';
import { TALL_PHONE, writePhoneData } from '../dev/releases/phoneData';
import { until } from '../dev/testing/server';
import { expectShown, stageForEachJourney, type Phone } from './harness';
import { openMyStatus } from './steps/buddies';
import { expectPictureIn } from './steps/media';
import { openConversation, tab } from './steps/navigation';
import { openNotifications, setNotificationSystem, switchNamed } from './steps/notifications';

const stage = stageForEachJourney({ clock: releaseClock });

describe.each(RELEASES)('a phone that is updated from release %s', (release) => {
  let phone: Phone;

  beforeEach(async () => {
    const recording = await upgradeFrom(release, stage.server);
    phone = await stage.newPhone(TALL_PHONE);
    await setNotificationSystem(phone, { canStayConnected: true });
    await writePhoneData(phone, process.env.PREVIEW_URL!, recording.phone);
  });

  async function launch({ isOffline = false } = {}) {
    await phone.page.clock.setSystemTime(releaseClock.now());
    if (isOffline) await phone.setAirplaneMode(true);
    await phone.launch();
  }

  test('is still signed in a week later', async () => {
    const { server } = stage;
    await server.host.createRoom('Hikes');
    releaseClock.set(releaseClock.now() + 7 * DAY);

    await launch();

    await expectShown(phone.text('Hikes'));
  });

  test('shows its buddies, media and messages offline', async () => {
    await launch({ isOffline: true });

    await tab(phone, 'Buddies').tap();
    await expectShown(phone.text('🥐 Baking'));
    await tab(phone, 'Media').tap();
    await expectShown(phone.button('Photo, lake.jpg, Maya'));
    await tab(phone, 'Rooms').tap();
    await openConversation(phone, 'General');
    await expectShown(phone.text('Café by the 湖?').first());
    await expectPictureIn(phone.button('Photo, summit.jpg'));
  });

  test('keeps its draft, with the quote and the photo', async () => {
    await launch({ isOffline: true });
    await openConversation(phone, 'General');

    await expectShown(phone.text('Replying to Maya'));
    expect(await phone.labelled('Message').inputValue()).toBe('Half a thought');
    await phone.button('Send').tap();
    await expectPictureIn(phone.button('Photo, map.jpg'));
  });

  test('keeps a message that had failed', async () => {
    await launch({ isOffline: true });
    await phone.button(/^Archived/).tap();
    await openConversation(phone, 'Trips');

    await expectShown(phone.text('Too late'));
    await expectShown(phone.text(/^Not sent\./));
  });

  test('keeps its own choices', async () => {
    await launch();
    await openNotifications(phone);
    await expectShown(switchNamed(phone, 'Stay connected', true));

    await phone.launch();
    await openMyStatus(phone);
    await phone.button(/emoji/).first().tap();
    await expectShown(phone.text('Recently used'));
  });

  test('sends the reply to a knock', async () => {
    await launch();

    await until(async () => (await stage.server.host.get('/knocks')).text.includes('"here"'));
    expect((await stage.server.host.get('/knocks')).body.knocks).toMatchObject([{ reply: 'here' }]);
  });

  test('drains its outbox', async () => {
    const { host } = stage.server;

    await launch();
    // The entry that had failed stays.
    await phone.page.waitForFunction(
      () => Object.keys(sessionStorage).filter((key) => key.includes('outbox/')).length === 1,
    );

    const general = (await host.conversations()).find(({ name }) => name === 'General')!;
    const messages = (await host.page(general.id)).messages.filter(({ kind }) => kind !== 'system');
    const question = messages.find(({ body }) => body === 'Who drives?')!;
    const vote = expect.objectContaining({ userId: host.id, optionIndexes: [0] });
    const expected = [
      {
        body: 'At seven',
        reactions: expect.arrayContaining([{ emoji: '🙌', userIds: [host.id] }]),
      },
      { deleted: true },
      { poll: expect.objectContaining({ votes: expect.arrayContaining([vote]) }) },
      { body: 'I do', replyToId: question.id },
      { poll: expect.objectContaining({ question: 'Which day?' }) },
      { body: 'No signal up here', attachments: [expect.objectContaining({ type: 'photo' })] },
    ];
    for (const fields of expected) expect(messages).toContainEqual(expect.objectContaining(fields));
    expect(messages).toHaveLength(9);
    expect(Date.parse(general.lastReadAt)).toBeGreaterThanOrEqual(Date.parse(question.createdAt));
  });
});
