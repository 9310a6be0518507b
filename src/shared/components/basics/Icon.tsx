import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { colors } from '../../theme/tokens';
import type { Tone } from './Text';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Screen readers skip it: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
