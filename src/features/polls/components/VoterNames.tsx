import type { ReactElement } from 'react';
import { Text } from '../../../shared/components';

export function VoterNames({ names }: { names: string }): ReactElement | null {
  if (names === '') return null;
  return (
    <Text variant="caption" tone="secondary">
      {names}
    </Text>
  );
}
