import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Text, type Tone } from '../basics/Text';

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  body?: string;
  /** The way on, such as a button. */
  children?: ReactNode;
}

/** Centred in the space that it is given. It scrolls when large text outgrows that space. */
export function EmptyState({
  icon,
  iconTone = 'action',
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2.5 px-10 py-6"
    >
      <View className="size-20 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={36} tone={iconTone} />
      </View>
      <Text role="heading" variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="hint" className="max-w-full text-center">
          {body}
        </Text>
      ) : null}
      {children ? <View className="max-w-full gap-3 pt-2">{children}</View> : null}
    </ScrollView>
  );
}
