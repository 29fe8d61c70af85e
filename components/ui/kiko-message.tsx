import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Kiko, type KikoPose } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';

type Props = {
  title: string;
  /** What to do next. */
  message?: string;
  pose?: KikoPose;
  kikoSize?: number;
  isLoading?: boolean;
  typedText?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Actions, such as a retry Button. */
  children?: ReactNode;
};

/** An empty, error or loading state, centered in the space that it is given. */
export function KikoMessage({
  title,
  message,
  pose = 'think',
  kikoSize = 140,
  isLoading = false,
  typedText,
  style,
  testID,
  children,
}: Props): ReactElement {
  return (
    <View aria-live="polite" style={[styles.container, style]} testID={testID}>
      <Kiko pose={pose} size={kikoSize} />
      <AppText variant="heading" align="center" typedText={typedText} style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText
          color={THEME.color.mutedText}
          align="center"
          typedText={typedText}
          style={styles.text}
        >
          {message}
        </AppText>
      )}
      {isLoading && <ActivityIndicator size="large" color={THEME.color.skyEdge} />}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: THEME.space.sm,
    padding: THEME.space.lg,
  },
  text: { width: '100%', maxWidth: 420 },
  actions: { width: '100%', maxWidth: 320, gap: THEME.space.sm, marginTop: THEME.space.sm },
});
