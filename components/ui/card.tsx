import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME, type Tone } from '@/constants/theme';

type Props = ViewProps & { tone?: Tone; title?: string };

/** A flat, outlined panel for parent screens. For a raised one, use RaisedSurface. */
export function Card({
  tone = 'white',
  title,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: THEME.tone[tone].face }, style]} {...viewProps}>
      {title && (
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: THEME.space.sm,
    padding: THEME.space.md,
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.card,
  },
});
