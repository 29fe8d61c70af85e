import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import type { TapProps } from '@/components/ui/tap-target';
import { THEME, type Tone } from '@/constants/theme';

type Props = TapProps & {
  icon: IconName;
  /** `parent` is 48 dp and flat; `child` is 64 dp and raised. */
  size?: 'parent' | 'child';
  tone?: Tone;
  /** Round by default. */
  radius?: number;
};

export function IconButton({
  icon,
  size = 'parent',
  radius = THEME.radius.pill,
  style,
  ...pressableProps
}: Props): ReactElement {
  const diameter = THEME.touchTarget[size];
  const isChildSize = size === 'child';

  return (
    <RaisedPressable
      {...pressableProps}
      radius={radius}
      borderWidth={isChildSize ? THEME.border.thick : THEME.border.thin}
      edgeHeight={isChildSize ? THEME.border.bottomEdge : 0}
      style={[{ width: diameter, height: diameter }, style]}
    >
      <Icon name={icon} size={isChildSize ? 30 : 24} />
    </RaisedPressable>
  );
}
