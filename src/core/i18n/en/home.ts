export const home = {
  tab: 'Rooms',
  preview: '{{sender}}: {{summary}}',
  noMessages: 'No messages yet',
  newMessages: 'New messages',
  waiting: 'Waiting',
  notSent: 'Not sent',
  empty: {
    title: 'No open rooms',
    body: 'When a host opens a room, it shows up here.',
  },
  archived: {
    title: 'Archived',
    subtitle: 'These rooms can still be read',
    emptyTitle: 'Nothing is archived',
    emptyBody: 'Every room is open. Go back to find them.',
  },
} as const;
