import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} tone="danger" />
      </View>
      <Text role="alert" variant="small" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
