import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';

type Counts = { foundCount: number; saidCount: number };

/** A word that was never said gets no remark about it. */
function listCountTexts(t: TFunction, { foundCount, saidCount }: Counts): string[] {
  if (foundCount === 0) return [t('dashboard.words.notFound')];
  const foundText = t('dashboard.words.foundCount', { count: foundCount });
  if (saidCount === 0) return [foundText];
  return [foundText, t('dashboard.words.saidCount', { count: saidCount })];
}

/** The caption as one string, for screen readers. */
export function formatCounts(t: TFunction, counts: Counts): string {
  return listCountTexts(t, counts).join(' · ');
}

type Props = { counts: Counts };

/** "Found 4 times · Said once". Where it does not fit, it wraps between the two counts. */
export function CountCaption({ counts }: Props): ReactElement {
  const { t } = useTranslation();
  const [foundText, saidText] = listCountTexts(t, counts);

  return (
    <View style={styles.row}>
      <AppText variant="caption" style={styles.text}>
        {saidText ? `${foundText} ·` : foundText}
      </AppText>
      {saidText && (
        <AppText variant="caption" style={styles.text}>
          {saidText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: THEME.space.xs },
  text: { maxWidth: '100%' },
});
