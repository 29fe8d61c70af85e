import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/contexts/services-context';

/** A toddler holds and slides a finger while tapping; both still count as one tap. */
const MAX_TAP_DURATION_MS = 30_000;
const MAX_TAP_DRIFT_DP = 96;

export type TapProps = {
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'link';
  /** Announced as "checked" for a checkbox, radio or switch, and otherwise as "selected". */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

type Props = TapProps & { children: ReactNode | ((isPressed: boolean) => ReactNode) };

/**
 * The base of every control, without a look of its own. It uses a gesture handler because React
 * Native's responder system serves one touch at a time, so a resting finger would block it.
 */
export function TapTarget({
  accessibilityLabel,
  accessibilityHint,
  onPress,
  role = 'button',
  isSelected,
  isDisabled = false,
  style,
  testID,
  children,
}: Props): ReactElement {
  const { system } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const isCheckable = role === 'checkbox' || role === 'radio' || role === 'switch';

  function handleTap(): void {
    if (isDisabled) return;
    system.triggerHaptic('tap');
    onPress();
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DRIFT_DP)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsPressed(true))
    .onStart(handleTap)
    .onFinalize(() => setIsPressed(false));
  if (testID) tap.withTestId(testID);

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View
        accessible
        collapsable={false}
        role={role}
        aria-label={accessibilityLabel}
        aria-disabled={isDisabled}
        aria-checked={isCheckable ? isSelected : undefined}
        aria-selected={isCheckable ? undefined : isSelected}
        accessibilityHint={accessibilityHint}
        // TalkBack sends the `activate` action; VoiceOver sends an accessibility tap.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handleTap}
        onAccessibilityTap={handleTap}
        // Without it Android fades each layer separately, and lower layers show through.
        needsOffscreenAlphaCompositing={isDisabled}
        style={[style, isDisabled && styles.disabled]}
        testID={testID}
      >
        {typeof children === 'function' ? children(isPressed && !isDisabled) : children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45, pointerEvents: 'none' },
});
