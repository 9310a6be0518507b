import { expectGone, expectShown, stageForEachJourney } from './harness';
import { openMessageActions, react, reaction, send } from './steps/messages';
import { openConversation } from './steps/navigation';
import { drag } from './steps/scrolling';

const QUESTION = 'Who has the cooler?';

const stage = stageForEachJourney();

/** Sam has asked his question, and both phones show it. */
async function twoFriendsInGeneral() {
  const { server } = stage;
  const question = await server.host.send(server.general.id, QUESTION);
  const sam = await stage.phoneOf(server.host);
  const maya = await stage.phoneOf(await server.join('maya'));
  await openConversation(sam, 'General');
  await openConversation(maya, 'General');
  return { sam, maya, question };
}

it("shows two friends each other's messages live", async () => {
  const { sam, maya } = await twoFriendsInGeneral();
  await send(maya, 'Saturday at the lake?');
  await expectShown(sam.text('Saturday at the lake?'));
  await send(sam, 'I can drive');
  await expectShown(maya.text('I can drive'));
});

it("shows two friends each other's reactions live", async () => {
  const { sam, maya } = await twoFriendsInGeneral();
  await react(sam, QUESTION, '🙌');
  await reaction(maya, '🙌', 1).tap();
  await expectShown(reaction(maya, '🙌', 2));
  await expectShown(reaction(sam, '🙌', 2));
});

it('shows a friend that a reaction was taken back', async () => {
  const { sam, maya, question } = await twoFriendsInGeneral();
  await stage.server.host.react(question.id, '🙌');
  await expectShown(reaction(maya, '🙌', 1));
  await reaction(sam, '🙌', 1).tap();
  await expectGone(reaction(maya, '🙌', 1));
});

it('shows a friend a reply that began with a swipe', async () => {
  const { sam, maya } = await twoFriendsInGeneral();
  await drag(maya, maya.text(QUESTION), { x: -100, y: 0 });
  await expectShown(maya.text('Replying to Sam'));
  await send(maya, 'I do');
  await expectShown(sam.button(`In reply to You: ${QUESTION}`));
});

it('shows a friend an edit', async () => {
  const { sam, maya } = await twoFriendsInGeneral();
  await openMessageActions(sam, QUESTION);
  await sam.button('Edit').tap();
  await expectShown(sam.text('Editing your message'));
  await sam.labelled('Message').fill('Who has the tent?');
  await sam.button('Save edit').tap();
  await expectShown(maya.text('Who has the tent?'));
  await expectShown(maya.text('edited'));
});

it('shows a friend that a message was deleted', async () => {
  const { sam, maya } = await twoFriendsInGeneral();
  await openMessageActions(sam, QUESTION);
  await sam.button('Delete').tap();
  await expectShown(sam.text('Delete this message?'));
  await sam.button('Delete').tap();
  await expectShown(maya.text('Message deleted'));
  await expectGone(maya.text(QUESTION));
});
