import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { colors } from '../../theme/tokens';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path
        d="M24 3v5M11 17l13-9 13 9zM14 17l3 22h14l3-22M20 44h8"
        stroke={colors.knock}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M24 23c3 3 4 5 4 7a4 4 0 0 1-8 0c0-2 1-4 4-7z" fill={colors.knock} />
    </Svg>
  );
}
