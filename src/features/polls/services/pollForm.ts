import { isPastClosingTime, newPollSchema, type Clock, type NewPoll } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** A list of fields in react-hook-form must hold objects. */
export interface PollForm extends Omit<NewPoll, 'options'> {
  options: { text: string }[];
}

const BLANK: NewPoll = { question: '', options: ['', ''], multi: false, closesAt: null };

export function toPollForm(poll: NewPoll = BLANK): PollForm {
  return { ...poll, options: poll.options.map((text) => ({ text })) };
}

/** The server's rules for a poll, with each fault on the form's own field. */
export function pollFormSchema(clock: Clock, t: TFunction): z.ZodType<NewPoll, PollForm> {
  return z.custom<PollForm>().transform((form, context) => {
    const result = newPollSchema.safeParse({
      ...form,
      options: form.options.map(({ text }) => text),
    });
    for (const { message, path } of result.error?.issues ?? []) {
      const field = path[0] === 'options' ? [...path, 'text'] : path;
      context.addIssue({ code: 'custom', message, path: field });
    }
    if (isPastClosingTime(form, clock.now())) {
      context.addIssue({ code: 'custom', message: t('polls.closing.passed'), path: ['closesAt'] });
    }
    return result.data ?? z.NEVER;
  });
}
