import { type ComponentType, memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { fitStage, type Size } from '@/components/story/stage';
import { THEME } from '@/constants/theme';

/** In scene units. The layer overflows its box by this much, so that drifting exposes no edge. */
const OVERSCAN = 20;

type Props = { box: Size; Content: ComponentType };

/** Maps scene units to `box`, and gives every shape the ink outline unless it sets its own. */
export const SceneLayer = memo(function SceneLayer({ box, Content }: Props): ReactElement {
  const { scale, left, top } = fitStage(box);
  const overscanDp = OVERSCAN * scale;
  const width = box.width + 2 * overscanDp;
  const height = box.height + 2 * overscanDp;
  const viewBox = [-left - overscanDp, -top - overscanDp, width, height].map((dp) => dp / scale);

  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox.join(' ')}
      style={{ position: 'absolute', left: -overscanDp, top: -overscanDp }}
    >
      <G stroke={THEME.color.ink} strokeWidth={2.2} strokeLinejoin="round" strokeLinecap="round">
        <Content />
      </G>
    </Svg>
  );
});
