import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KikoMessage } from '@/components/ui/kiko-message';
import { THEME } from '@/constants/theme';

type Props = { title: string; message: string; testID: string; children: ReactNode };

/** Fills the window when the navigator cannot be shown. */
export function FailurePage({ children, ...messageProps }: Props): ReactElement {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <KikoMessage {...messageProps} kikoSize={200}>
          {children}
        </KikoMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: THEME.color.paper },
  content: { flexGrow: 1, justifyContent: 'center' },
});
