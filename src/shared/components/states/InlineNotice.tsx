import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Card } from '../lists/Card';

const KINDS = {
  info: { icon: 'information-circle-outline', tone: 'secondary' },
  error: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface InlineNoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** Explains something where it happened: a refused permission, a save that failed. */
export function InlineNotice({
  message,
  kind = 'info',
  icon = KINDS[kind].icon,
  action,
}: InlineNoticeProps): ReactElement {
  const { tone } = KINDS[kind];
  useAnnouncement(message);
  return (
    <Card padded={false} className="flex-row gap-2.5 px-4 py-3">
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1 gap-1">
        <Text role="alert" variant="small" tone={tone}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="quiet"
            size="small"
            onPress={() => action.onPress()}
            className="max-w-full self-start"
          />
        )}
      </View>
    </Card>
  );
}
