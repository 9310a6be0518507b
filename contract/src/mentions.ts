export interface Mention {
  /** In lower case, as usernames are stored. */
  username: string;
  /** Where "@username" starts and ends in the text. */
  start: number;
  end: number;
}

// What comes before the @ keeps out email addresses and links such as example.org/@sam.
const MENTION = /(^|[^\w@/])@(\w+)/g;

/** Every "@name" in the text. Whether such a member exists is for the caller to check. */
export function findMentions(text: string): Mention[] {
  return Array.from(text.matchAll(MENTION), (match) => {
    const [whole, lead = '', name = ''] = match;
    return {
      username: name.toLowerCase(),
      start: match.index + lead.length,
      end: match.index + whole.length,
    };
  });
}
