import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { THEME } from '@/constants/theme';

type Props = { testID?: string; children: ReactNode };

/** The centered area between the top bar and the bottom inset. */
export function RoundColumn({ testID, children }: Props): ReactElement {
  const { columnWidth, gap, paddingTop, paddingBottom } = useAdventureLayout();
  const marginTop = paddingTop + THEME.touchTarget.child + gap;

  return (
    <View
      style={[styles.column, { width: columnWidth, gap, marginTop, paddingBottom }]}
      testID={testID}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center' },
});
