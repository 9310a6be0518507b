export const knocks = {
  knock: 'Knock',
  knocked: '{{name}} knocked',
  question: 'Are you around?',
  expired: 'This knock has expired.',
  yourKnockAt: 'You knocked at {{time}}',
  replyWaits: 'Your answer will be sent when you’re back online.',
  replies: {
    here: "I'm here",
    not_now: 'Not now',
  },
  answers: {
    here: '{{name}} is here',
    not_now: '{{name}} said not now',
  },
  notes: {
    about: 'A knock asks if {{name}} is around. It opens no conversation.',
    sent: 'Knock sent. No answer yet.',
    waiting: '{{name}} wasn’t connected, so your knock is waiting for up to {{minutes}} minutes.',
    unanswered: 'Your last knock got no answer.',
  },
} as const;
