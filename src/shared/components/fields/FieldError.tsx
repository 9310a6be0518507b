import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { typeScale } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const lineHeight = typeScale.small.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon name="alert-circle" size={16} tone="danger" />
      </View>
      <Text role="alert" variant="small" tone="danger" className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
