import type { ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { colors } from '../../../../shared/theme/tokens';

export function Sky(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.sky} />
          <Stop offset={0.62} stopColor={colors.page} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sky)" />
    </Svg>
  );
}
