import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { THEME } from '@/constants/theme';

type Props = {
  title: string;
  /** Shows the round back button, whose test ID is `back`. */
  onBack?(): void;
  /** A 48 dp control at the right of the title bar. */
  headerRight?: ReactNode;
  /** From 0 to 1; shows a bar under the title. */
  progress?: number;
  /** Stays below the scrolling body and above the keyboard. */
  footer?: ReactNode;
  /** The body is a padded column with a 12 dp gap that fills the height. */
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

/** The frame of every parent screen. It handles the safe areas, a tab bar and the keyboard. */
export function WindowShell({
  title,
  onBack,
  headerRight,
  progress,
  footer,
  contentStyle,
  testID,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
      testID={testID}
    >
      <View style={[styles.titleBar, { paddingTop: insets.top + THEME.space.xs }]}>
        <View style={styles.titleBarSide}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('common.back')}
              onPress={onBack}
              testID="back"
            />
          )}
        </View>
        <AppText
          variant="label"
          weight="bold"
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.titleBarSide}>{headerRight}</View>
      </View>
      {progress !== undefined && (
        <View style={styles.progressTrack}>
          <View style={[styles.progressBar, { width: `${progress * 100}%` }]} />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: footer ? 0 : bottomInset }]}
      >
        <View style={[styles.column, styles.body, contentStyle]}>{children}</View>
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footerBar,
            isOverflowing && styles.footerRule,
            { paddingBottom: bottomInset },
          ]}
        >
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME.color.paper },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.md,
    paddingBottom: 6,
    borderBottomWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    backgroundColor: THEME.color.white,
  },
  titleBarSide: { minWidth: THEME.touchTarget.parent, minHeight: THEME.touchTarget.parent },
  title: { flex: 1, textAlign: 'center', textTransform: 'uppercase', letterSpacing: 0.6 },
  progressTrack: { height: 8, backgroundColor: THEME.color.skyTint },
  progressBar: { height: '100%', backgroundColor: THEME.color.sky },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: THEME.maxContentWidth, alignSelf: 'center' },
  body: { flexGrow: 1, gap: THEME.space.md, padding: THEME.space.lg },
  footerBar: { borderTopWidth: THEME.border.thin, borderColor: THEME.color.transparent },
  footerRule: { borderColor: THEME.tone.white.edge },
  footer: {
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.lg,
    paddingTop: THEME.space.sm,
    paddingBottom: THEME.space.md,
  },
});
