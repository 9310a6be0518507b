import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../shared/components';
import { leftToRightMarkFor } from '../../../../shared/utils/textDirection';
import { Highlight } from './Highlight';
import { MemberMessage, type MemberMessageProps } from './MemberMessage';

interface MessageRowProps extends MemberMessageProps {
  /** Set on the first message of a day. */
  dayLabel: string | undefined;
  isHighlighted: boolean;
  onHighlightDrawn: () => void;
}

/** Its props keep their identity, so it renders again only when its own message or place changes. */
export const MessageRow = memo(function MessageRow({
  dayLabel,
  isHighlighted,
  onHighlightDrawn,
  ...props
}: MessageRowProps): ReactElement {
  const { message, startsRun } = props;
  return (
    <View>
      {dayLabel ? (
        <Text role="heading" variant="caption" tone="hint" className="px-5 pt-4 text-center">
          {dayLabel}
        </Text>
      ) : null}
      <View className={clsx('py-0.5', startsRun && 'mt-2')}>
        {isHighlighted && <Highlight message={message} onDrawn={onHighlightDrawn} />}
        {message.kind === 'system' ? (
          <Text variant="caption" tone="secondary" className="px-10 text-center">
            {leftToRightMarkFor(message.body) + message.body}
          </Text>
        ) : (
          <MemberMessage {...props} />
        )}
      </View>
    </View>
  );
});
