import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RaisedSurface, type SurfaceProps } from '@/components/ui/raised-surface';
import { TapTarget, type TapProps } from '@/components/ui/tap-target';

type Props = TapProps & SurfaceProps;

/** A surface that sinks while pressed. `style` sizes it; `contentStyle` lays out its children. */
export function RaisedPressable({
  tone,
  radius,
  borderWidth,
  edgeHeight,
  contentStyle,
  children,
  ...tapProps
}: Props): ReactElement {
  return (
    <TapTarget {...tapProps}>
      {(isPressed) => (
        <RaisedSurface
          tone={tone}
          radius={radius}
          borderWidth={borderWidth}
          edgeHeight={edgeHeight}
          isPressed={isPressed}
          style={styles.surface}
          contentStyle={contentStyle}
        >
          {children}
        </RaisedSurface>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, flexShrink: 1 },
});
