import {
  BottomTabBarHeightCallbackContext,
  BottomTabBarHeightContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

const ICON_SIZE = 24;
const GAP = 16;
/** On a phone this wide the labels fill their tabs, so they grow only as far as a phone is wider. */
const NARROWEST_PHONE = 320;

interface TabBarProps extends BottomTabBarProps {
  /** Floats above the bar on every tab: the call's mini bar. */
  accessory?: ReactNode;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  accessory,
}: TabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function open({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 bottom-0 gap-2"
      style={{
        paddingBottom: Math.max(insets.bottom, GAP),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {accessory}
      <View
        role="tablist"
        className="min-h-18 flex-row rounded-full border border-card-outline bg-bar px-2.5"
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            options={descriptors[route.key]?.options}
            isFocused={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: string;
  options?: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({ name, options, isFocused, onPress }: TabProps): ReactElement {
  const { width } = useWindowDimensions();
  const label = options?.title ?? name;
  const tone = isFocused ? 'action' : 'idle';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
    >
      {options?.tabBarIcon?.({ focused: isFocused, color: colors[tone], size: ICON_SIZE })}
      <Text
        variant="caption"
        weight={isFocused ? 'medium' : 'regular'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, width / NARROWEST_PHONE)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The bottom padding that lets a tab's list scroll clear of the bar and its accessory. */
export function useTabBarClearance(): number {
  return (useContext(BottomTabBarHeightContext) ?? 0) + GAP;
}
