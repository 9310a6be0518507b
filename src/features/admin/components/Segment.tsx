import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, SkeletonRows } from '../../../shared/components';
import { describeError, useIsOffline } from '../../../shared/services';

interface SegmentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
  skeleton?: ReactElement;
  /** The button under the list, which adds to it. */
  adding?: { label: string; onPress: () => void };
}

/** One of Host Admin's lists, with its loading and error states. */
export function Segment<Data>({
  query,
  children,
  skeleton = <SkeletonRows />,
  adding,
}: SegmentProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, refetch } = query;

  if (data === undefined) {
    if (!error) return skeleton;
    return <ErrorState cause={describeError(error, t)} onRetry={() => void refetch()} />;
  }
  return (
    <>
      {children(data)}
      {adding && (
        <View className="px-5 py-3">
          <Button {...adding} icon="add" disabled={isOffline} />
        </View>
      )}
    </>
  );
}
