import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/components';

export function FormIntro({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="secondary">{body}</Text>
    </View>
  );
}
