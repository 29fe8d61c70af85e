import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { THEME } from '@/constants/theme';
import { useDatabase, useDatabaseSnapshot } from '@/contexts/database-context';

/** Shows one problem at a time, so that large text leaves room for the screen above it. */
export function StorageProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const database = useDatabase();
  const [problem] = useDatabaseSnapshot().problems;
  if (!problem) return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Notice
        kind={problem === 'dataQuarantined' ? 'warning' : 'error'}
        message={t(`parent.problems.${problem}`)}
        onDismiss={() => database.dismissProblem(problem)}
        testID="storage-problem"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    maxHeight: '45%',
    borderTopWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    backgroundColor: THEME.color.white,
  },
  content: {
    width: '100%',
    maxWidth: THEME.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: THEME.space.lg,
    paddingVertical: THEME.space.sm,
  },
});
