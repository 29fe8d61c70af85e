import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RaisedSurface } from '@/components/ui/raised-surface';
import { THEME } from '@/constants/theme';
import { useLifecycle } from '@/hooks/use-lifecycle';

type Props = {
  isVisible: boolean;
  /** Called by Android's back button, and when the app goes to the background. */
  onClose(): void;
  testID?: string;
  children: ReactNode;
};

/** A card over a dimmed screen. It scrolls when it is taller than the screen. */
export function Dialog({ isVisible, onClose, testID, children }: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  // Backgrounding closes the parent gate, and an open Modal would stay on top of it.
  useLifecycle((state) => {
    if (state === 'background' && isVisible) onClose();
  });
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      testID={testID}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <RaisedSurface
            radius={THEME.radius.action}
            style={styles.card}
            contentStyle={styles.content}
          >
            {children}
          </RaisedSurface>
        </ScrollView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: THEME.color.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: THEME.space.lg },
  card: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  content: { alignItems: 'stretch', gap: THEME.space.md, padding: 20 },
});
