import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useClient } from '../../../../shared/services';
import { MemberAvatar } from '../../../members';
import { usePresence } from '../../hooks/usePresence';
import { useStatusEditor } from '../../hooks/useStatusEditor';
import { statusLine } from '../../services/groups';

export function MyStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useClient();
  const { status } = usePresence(userId);
  const openEditor = useStatusEditor(status);
  const isCramped = useIsCramped();
  const line = statusLine(status);
  const title = t('buddies.status.title');
  const caption = status.mode === 'away' ? `${title} · ${t('buddies.status.modes.away')}` : title;
  return (
    <Touchable
      aria-label={line ? `${caption}, ${line}` : caption}
      onPress={openEditor}
      className="mx-5 mb-1"
    >
      <Card padded={false} className="flex-row items-center gap-3 px-4 py-3">
        {!isCramped && <MemberAvatar userId={userId} size={40} />}
        <View className="flex-1">
          <Text variant="caption" tone="hint">
            {caption}
          </Text>
          <Text tone={line ? 'primary' : 'secondary'} numberOfLines={2}>
            {line || t('buddies.status.none')}
          </Text>
        </View>
        <Icon name="create-outline" size={20} tone="action" />
      </Card>
    </Touchable>
  );
}
