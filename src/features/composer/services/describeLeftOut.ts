import { LIMITS, MEDIA_LIMITS, MEGABYTE } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { isKept, type PickedFile } from '../../../shared/device/pickers';

const REFUSALS = ['tooLarge', 'unreadable'] as const;
const MEGABYTES = MEDIA_LIMITS.fileBytes / MEGABYTE;

/** Why picked files did not join the draft: a sentence for each cause, however many files it has. */
export function describeLeftOut(picked: PickedFile[], surplus: number, t: TFunction): string {
  const sentences: string[] = [];
  for (const refusal of REFUSALS) {
    const [first, ...others] = picked.filter((file) => !isKept(file) && file.refusal === refusal);
    if (!first) continue;
    const facts = { name: first.fileName, others: others.length, limit: MEGABYTES };
    sentences.push(t(`composer.refused.${refusal}`, { ...facts, count: others.length + 1 }));
  }
  if (picked.some((file) => !isKept(file) && file.isSavedToPhotos)) {
    sentences.push(t('composer.refused.savedToPhotos'));
  }
  if (surplus > 0) {
    const limit = LIMITS.attachmentsPerMessage;
    sentences.push(t('composer.refused.surplus', { count: surplus, limit }));
  }
  return sentences.join('\n');
}
