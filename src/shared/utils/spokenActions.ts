import type { AccessibilityProps } from 'react-native';

interface SpokenAction {
  label: string;
  /** Without it, the action is not offered. */
  run: (() => void) | undefined;
}

/** The props that offer a screen reader what others do by a gesture. */
export function spokenActions(actions: SpokenAction[]): AccessibilityProps {
  const offered = actions.filter(({ run }) => run !== undefined);
  return {
    accessibilityActions: offered.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      offered.find(({ label }) => label === nativeEvent.actionName)?.run?.(),
  };
}
