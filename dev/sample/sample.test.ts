import { DAY, hasNewMessages } from '@porchlight/contract';
import { startTestServer } from '../testing/server';
import { createSampleGroup } from '.';

// Just after midnight, when "minutes ago" reaches into yesterday's episodes.
const now = new Date(2027, 0, 7, 0, 5).getTime();
let sample: Awaited<ReturnType<typeof createSampleGroup>>;

beforeAll(async () => {
  sample = await createSampleGroup((clock) => startTestServer({ clock }), now);
});
afterAll(() => sample.server.stop());

describe('the sample group', () => {
  it('has nothing from the future', async () => {
    const conversations = await sample.group.people.sam.conversations();

    const times = conversations.map(({ lastMessageAt }) => Date.parse(lastMessageAt));

    expect(Math.max(...times)).toBeLessThan(now);
  });

  it('has weeks of talk in General', async () => {
    const { messages } = await sample.group.people.sam.page(sample.group.general.id);

    expect(Date.parse(messages[0]!.createdAt)).toBeLessThan(now - 14 * DAY);
  });

  it('has more than one page in General', async () => {
    const { hasOlder } = await sample.group.people.sam.page(sample.group.general.id);

    expect(hasOlder).toBe(true);
  });

  it('leaves Sam something new in General and from Kofi', async () => {
    const { people, general, samAndKofi } = sample.group;

    const bold = (await people.sam.conversations()).filter(hasNewMessages);

    expect(bold.map(({ id }) => id)).toEqual([general.id, samAndKofi.id]);
  });
});
