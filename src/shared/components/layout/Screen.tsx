import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** The sides are always kept clear. A tab passes `['top']`, so that its list runs under the bar. */
  edges?: readonly ('top' | 'bottom')[];
  /** Drawn from edge to edge behind the content, such as Welcome's sky. */
  background?: ReactElement;
}

export function Screen({
  children,
  edges = ['top', 'bottom'],
  background,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeArea = {
    marginTop: edges.includes('top') ? insets.top : 0,
    marginBottom: edges.includes('bottom') ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View className="flex-1 bg-page">
      {background && <View className="absolute inset-0">{background}</View>}
      <View className="flex-1" style={safeArea}>
        {children}
      </View>
    </View>
  );
}
