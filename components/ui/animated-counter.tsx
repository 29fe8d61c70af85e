import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';

const STEP_INTERVAL_MS = 30;
/** Each step covers this share of the remaining distance, so the count slows near its end. */
const STEP_RATIO = 0.3;

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & { value: number };

/** Counts to the integer `value`. Screen readers get the final value at once. */
export function AnimatedCounter({ value, variant = 'title', ...textProps }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(0);

  useEffect(() => {
    const distance = value - displayedValue;
    if (distance === 0 || isMotionReduced) return;
    const step = Math.sign(distance) * Math.ceil(Math.abs(distance) * STEP_RATIO);
    const timer = setTimeout(() => setDisplayedValue(displayedValue + step), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value, displayedValue, isMotionReduced]);

  return (
    <AppText variant={variant} aria-label={String(value)} {...textProps}>
      {isMotionReduced ? value : displayedValue}
    </AppText>
  );
}
