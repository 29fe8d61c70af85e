import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { THEME } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = THEME.color.ink }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
