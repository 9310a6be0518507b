import type { NewPoll } from '@porchlight/contract';
import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';

/** From a conversation. It stops short of posting. */
export async function composePoll(
  phone: Phone,
  { question, options }: Pick<NewPoll, 'question' | 'options'>,
): Promise<void> {
  await phone.button('Attach').tap();
  await phone.button('Poll').tap();
  await phone.labelled('Question').fill(question);
  for (const [index, option] of options.entries()) {
    if (index >= 2) await phone.button('Add an option').tap();
    await phone.labelled(`Option ${index + 1}`).fill(option);
  }
}

/** An option of an open poll with one choice, as in "Tacos" or "Tacos, chosen by Maya". */
export function pollOption(phone: Phone, name: string): Locator {
  return phone.page.getByRole('radio', { name, exact: true });
}
