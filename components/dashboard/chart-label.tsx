import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';

/** A chart's columns cannot widen, so its labels follow the system font scale only this far. */
const MAX_CHART_FONT_SCALE = 1.2;

type Props = ComponentProps<typeof AppText>;

export function ChartLabel(props: Props): ReactElement {
  return (
    <AppText
      variant="caption"
      size={13}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      {...props}
    />
  );
}
