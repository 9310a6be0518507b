export const composer = {
  message: 'Message',
  send: 'Send',
  replyingTo: 'Replying to {{name}}',
  replyingToSelf: 'Replying to yourself',
  cancelReply: 'Cancel reply',
  editing: 'Editing your message',
  saveEdit: 'Save edit',
  cancelEdit: 'Cancel edit',
  discardEdit: {
    title: 'Discard your edit?',
    body: 'You were changing another message, and haven’t saved it.',
    confirm: 'Discard edit',
    cancel: 'Keep editing',
  },
  mention: 'Mention {{name}}, @{{username}}',
  charactersLeft_one: '1 character left',
  charactersLeft_other: '{{count}} characters left',
  tooLong_one: 'That’s 1 character too long. Shorten it, or send it in parts.',
  tooLong_other: 'That’s {{count, number}} characters too long. Shorten it, or send it in parts.',
  quote: {
    deleted: 'Message deleted',
    withoutText: 'Attachment or poll',
  },
  readOnly: {
    room: 'This room is archived. You can read it, and a host can bring it back.',
    dm: 'Everyone else has left this conversation. You can still read it.',
  },
} as const;
