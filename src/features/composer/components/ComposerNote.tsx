import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PINNED_TEXT_GROWTH, Text } from '../../../shared/components';
import { PermissionNotice } from '../../media';
import type { Notice } from '../hooks/useNotice';
import { BarNote } from './BarNote';

const COUNT_DOWN_FROM = 200;

interface ComposerNoteProps {
  /** Below zero when the text is too long. */
  charactersLeft: number;
  notice: Notice | undefined;
}

/** A notice, or how much room the text has left. Most of the time it says nothing. */
export function ComposerNote({ charactersLeft, notice }: ComposerNoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (notice?.kind === 'denied') return <PermissionNotice permission={notice.permission} />;
  if (notice?.kind === 'hint') return <BarNote message={notice.text} />;
  const refusal =
    charactersLeft < 0 ? t('composer.tooLong', { count: -charactersLeft }) : notice?.text;
  if (refusal) return <BarNote icon="alert-circle" tone="danger" message={refusal} />;
  if (charactersLeft > COUNT_DOWN_FROM) return null;
  return (
    <Text variant="caption" tone="hint" maxFontSizeMultiplier={PINNED_TEXT_GROWTH} className="px-4">
      {t('composer.charactersLeft', { count: charactersLeft })}
    </Text>
  );
}
