import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';
import { Logo, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme/tokens';

/** The height that each part needs for the form to stay in view beneath it. */
const ROOM_FOR = { lantern: 360, tagline: 480, everything: 700 };

export function Hero({ isFormTall }: { isFormTall: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  // Large text makes any phone a short one.
  const room = height / fontScale;
  const isRoomy = room >= ROOM_FOR.everything;
  const hasTagline = isRoomy || (room >= ROOM_FOR.tagline && !isFormTall);
  return (
    <View className="grow items-center justify-center">
      {room >= ROOM_FOR.lantern && <Lantern size={isRoomy ? 112 : 64} />}
      <Text role="heading" variant="hero">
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
    <View className="-mb-4 items-center justify-center">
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
