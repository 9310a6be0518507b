import { expectGone, expectShown, type Phone, stageForEachJourney } from './harness';
import { send } from './steps/messages';
import { openConversation } from './steps/navigation';

const stage = stageForEachJourney();

async function samInGeneralInAirplaneMode(): Promise<Phone> {
  const { host, general } = stage.server;
  await host.send(general.id, 'Boarding now');
  const phone = await stage.phoneOf(host);
  await openConversation(phone, 'General');
  await expectShown(phone.text('Boarding now'));
  await phone.setAirplaneMode(true);
  return phone;
}

async function textsOnServer() {
  const { messages } = await stage.server.host.page(stage.server.general.id);
  return messages.filter(({ kind }) => kind === 'text').map(({ body }) => body);
}

test('acceptance check 8: a message is pending in airplane mode, then sends by itself', async () => {
  const phone = await samInGeneralInAirplaneMode();

  await send(phone, 'hello');

  await expectShown(phone.text('hello'));
  await expectShown(phone.text('Pending'));
  expect(await textsOnServer()).toEqual(['Boarding now']);

  await phone.setAirplaneMode(false);

  await expectGone(phone.text('Pending'));
  await expectShown(phone.text('hello'));
  expect(await textsOnServer()).toEqual(['Boarding now', 'hello']);
});

test('history and a pending message outlive the app being killed offline', async () => {
  const phone = await samInGeneralInAirplaneMode();
  await send(phone, 'hello');
  await expectShown(phone.text('Pending'));

  await phone.launch();
  await openConversation(phone, 'General');

  await expectShown(phone.text('Boarding now'));
  await expectShown(phone.text('Pending'));
  await phone.setAirplaneMode(false);
  await expectGone(phone.text('Pending'));
  expect(await textsOnServer()).toEqual(['Boarding now', 'hello']);
});

test('a phone catches up on what friends wrote while it was offline', async () => {
  const maya = await stage.server.join('maya');
  const phone = await samInGeneralInAirplaneMode();
  await maya.send(stage.server.general.id, 'Safe flight!');
  await expectShown(phone.text(/^Offline\./));
  expect(await phone.text('Safe flight!').count()).toBe(0);

  await phone.setAirplaneMode(false);

  await expectShown(phone.text('Safe flight!'));
});
