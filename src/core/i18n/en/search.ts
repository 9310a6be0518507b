export const search = {
  title: 'Search',
  field: 'Search messages',
  inConversation: 'Search this conversation',
  tooLong: 'That’s too long. Search for at most {{count}} characters.',
  filters: {
    everywhere: 'Everywhere',
    where: 'Search in',
    anyone: 'Anyone',
    who: 'Sent by',
    hasFile: 'Has file',
    clear: 'Clear filters',
  },
  idle: {
    title: 'Find something',
    body: 'Type at least {{count}} characters to search messages, polls and file names.',
  },
  none: {
    title: 'Nothing found',
    body: 'Try fewer words, or part of a word.',
    filteredBody: 'Nothing matches with these filters.',
  },
  offline: 'Search works again once your server answers.',
  failed: 'That search didn’t work',
  result: {
    inRoom: 'in {{name}}',
    toYou: 'to you',
    to: 'to {{name}}',
    poll: 'Poll: ',
    file: 'File: ',
    spoken: '{{sender}} {{place}}, {{time}}: {{text}}',
  },
} as const;
