import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THEME, type Tone } from '@/constants/theme';

const SINK_DEPTH_DP = 3;

export type SurfaceProps = {
  tone?: Tone;
  radius?: number;
  borderWidth?: number;
  /** Height of the darker bottom edge; 0 gives a flat surface. */
  edgeHeight?: number;
  /** Padding and alignment of the children, which are centered by default. */
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

type Props = SurfaceProps & { isPressed?: boolean; style?: StyleProp<ViewStyle> };

/** An ink outline around a face and its darker bottom edge. Children may overhang it. */
export function RaisedSurface({
  tone = 'white',
  radius = THEME.radius.card,
  borderWidth = THEME.border.thick,
  edgeHeight = THEME.border.bottomEdge,
  isPressed = false,
  style,
  contentStyle,
  children,
}: Props): ReactElement {
  const { face, edge } = THEME.tone[tone];
  const sinkDepth = isPressed ? SINK_DEPTH_DP : 0;
  const visibleEdgeHeight = Math.max(edgeHeight - sinkDepth, 0);
  const hasEdge = edgeHeight > 0;

  return (
    <View style={style}>
      <View
        style={[
          styles.outline,
          { top: sinkDepth, borderRadius: radius, borderWidth },
          { backgroundColor: hasEdge ? edge : face },
        ]}
      >
        <View style={[styles.faceTop, { backgroundColor: face }]} />
        <View
          style={[
            styles.face,
            { top: -visibleEdgeHeight, bottom: visibleEdgeHeight },
            { borderRadius: radius - borderWidth, backgroundColor: face },
          ]}
        />
      </View>
      <View
        style={[
          styles.content,
          { margin: borderWidth, marginBottom: borderWidth + edgeHeight / 2 },
          { transform: [{ translateY: sinkDepth }] },
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderColor: THEME.color.ink,
  },
  faceTop: { height: '50%' },
  face: { position: 'absolute', left: 0, right: 0 },
  content: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
