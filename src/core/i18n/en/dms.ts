export const dms = {
  title: 'New message',
  find: 'Find a buddy',
  pickSomeone: 'Pick a buddy',
  messageOne: 'Message {{first}}',
  messageTwo: 'Message {{first}} and {{second}}',
  messageCount_one: 'Message {{count}} buddy',
  messageCount_other: 'Message {{count}} buddies',
  full: 'A DM holds you and up to {{max}} buddies.',
  offline: 'Offline. Only existing DMs open.',
  noMatch: {
    title: 'Nobody by that name',
    body: 'Check the spelling, or try their username.',
  },
  alone: {
    title: 'Just you so far',
    body: 'Friends show up here once they join with an invite.',
    invite: 'Invite a friend',
  },
} as const;
