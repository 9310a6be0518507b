import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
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

/** Centred in the space that it is given. Large text takes the icon's room, and then scrolls. */
export function EmptyState({
  icon,
  iconTone = 'action',
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        'grow items-center justify-center gap-2.5',
        isCramped ? 'px-5 py-3' : 'px-10 py-6',
      )}
    >
      {!isCramped && (
        <View className="size-20 items-center justify-center rounded-full bg-field">
          <Icon name={icon} size={36} tone={iconTone} />
        </View>
      )}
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
