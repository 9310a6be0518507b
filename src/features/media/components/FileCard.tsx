import type { Attachment } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type TouchableProps } from '../../../shared/components';
import { formatSize } from '../services/describeAttachment';

export function FileCard({ file, ...props }: TouchableProps & { file: Attachment }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable {...props} className="flex-row items-center gap-3 px-2.5 py-1.5">
      <View className="size-11 items-center justify-center rounded-field bg-white/10">
        <Icon name="document-text" tone="action" />
      </View>
      <View className="shrink">
        <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatSize(file.bytes, t)}
        </Text>
      </View>
    </Touchable>
  );
}
