import { screen } from '@testing-library/react-native';
import { fillIn } from '../../../../../dev/testing/app/forms';
import { renderConversation } from '../../../../../dev/testing/app/renderConversation';
import { aMessage } from '../../../../../dev/testing/fixtures';
import * as textParts from '../../services/textParts';

afterEach(() => jest.restoreAllMocks());

/** A message splits its text each time that it renders. */
async function watchRenders() {
  const { phone } = await renderConversation({
    messages: ['One', 'Two', 'Three', 'Four'].map((body) => aMessage(body)),
    prepare: (server) => server.answer('put', '/conversations/:id/read', () => undefined),
  });
  await screen.findByText('One');
  const splitText = jest.spyOn(textParts, 'splitText');

  async function arrive(body: string) {
    phone.server.announce(aMessage(body));
    await screen.findByText(body);
    await phone.untilSent();
  }

  return { arrive, rendered: () => splitText.mock.calls.map(([text]) => text).sort() };
}

it('renders no message again while the member types', async () => {
  const { rendered } = await watchRenders();
  for (const text of ['H', 'Hi', 'Hi @']) await fillIn({ Message: text });
  expect(rendered()).toEqual([]);
});

it('renders only the new message and the one before it on an arrival', async () => {
  const { arrive, rendered } = await watchRenders();
  await arrive('Five');
  expect(rendered()).toEqual(['Five', 'Four']);
});

it('leaves the composer alone on an arrival', async () => {
  const { arrive } = await watchRenders();
  const { props } = screen.getByLabelText('Message');
  await arrive('Five');
  expect(screen.getByLabelText('Message').props).toBe(props);
});
