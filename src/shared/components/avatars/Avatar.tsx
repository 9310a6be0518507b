import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { typeScale } from '../../theme/tokens';
import { Span } from '../basics/Text';
import { avatarColorsFor, firstLetterOf } from './avatarLook';

const LETTER_SHARE = 0.4;

interface AvatarProps {
  userId: string;
  name: string;
  size?: number;
  /** A photo that fills the circle. The letter shows until it has loaded. */
  children?: ReactNode;
}

/** Screen readers skip it, so put the name beside it or in its control's label. */
export function Avatar({ userId, name, size = 44, children }: AvatarProps): ReactElement {
  const { fill, letter } = avatarColorsFor(userId);
  const fontSize = Math.max(typeScale.caption.size, Math.round(size * LETTER_SHARE));
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: fill }}
    >
      <Span weight="display" allowFontScaling={false} style={{ color: letter, fontSize }}>
        {firstLetterOf(name)}
      </Span>
      {children ? <View className="absolute inset-0">{children}</View> : null}
    </View>
  );
}
