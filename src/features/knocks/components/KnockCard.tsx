import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, PINNED_TEXT_GROWTH, Text } from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useIsCramped } from '../../../shared/hooks/useIsCramped';
import { MemberAvatar } from '../../members';

interface KnockCardProps {
  buddyId: string;
  title: string;
  detail: string;
  /** Without it, the card stays until one of its own buttons is pressed. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function KnockCard({
  buddyId,
  title,
  detail,
  onDismiss,
  children,
}: KnockCardProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View className="gap-3 rounded-sheet border border-knock/60 bg-field p-4">
      <View className="flex-row items-center gap-3">
        {!isCramped && <MemberAvatar userId={buddyId} />}
        <View role="alert" className="flex-1">
          <Text weight="bold" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
            {title}
          </Text>
          <Text variant="small" tone="secondary" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
            {detail}
          </Text>
        </View>
        {onDismiss ? (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
            className="-mr-2"
          />
        ) : (
          <Icon name="hand-left" size={26} tone="knock" />
        )}
      </View>
      {children}
    </View>
  );
}
