import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';
import { Logo, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme/tokens';

const SHORT_PHONE_HEIGHT = 700;
const TAGLINE_MIN_HEIGHT = 480;

/** On a short phone it is smaller, and `givesWay` drops the tagline so that the form fits. */
export function Hero({ givesWay }: { givesWay: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  // Large text makes any phone a short one.
  const room = height / fontScale;
  const isShortPhone = room < SHORT_PHONE_HEIGHT;
  const hasTagline = givesWay ? !isShortPhone : room >= TAGLINE_MIN_HEIGHT;
  return (
    <View className="grow items-center justify-center">
      <Lantern size={isShortPhone ? 64 : 112} />
      <Text role="heading" variant="hero" className="-mt-4">
        {t('common.appName')}
      </Text>
      {hasTagline && (
        <Text tone="secondary" className="mt-2.5 text-center">
          {t('auth.welcome.tagline')}
        </Text>
      )}
    </View>
  );
}

function Lantern({ size }: { size: number }): ReactElement {
  const glowSize = size * 1.7;
  return (
    <View className="items-center justify-center">
      <Svg aria-hidden width={glowSize} height={glowSize}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={colors.knock} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors.knock} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill="url(#glow)" />
      </Svg>
      <View className="absolute">
        <Logo size={size} />
      </View>
    </View>
  );
}
