import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Picture, type PictureName } from '@/components/ui/picture';
import type { Credit } from '@/constants/credits';
import { THEME } from '@/constants/theme';

type Props = { heading: string; body: string; picture: PictureName; credits?: Credit[] };

export function LegalSection({ heading, body, picture, credits = [] }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.headingRow}>
        <Picture name={picture} size={32} />
        <AppText variant="label" size={18} role="heading" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <AppText color={THEME.color.mutedText} style={styles.body}>
        {body}
      </AppText>
      {credits.map(({ work, author, license }) => (
        <View key={work} accessible style={styles.credit}>
          <AppText weight="semiBold">{work}</AppText>
          <View style={styles.attribution}>
            <AppText variant="caption" style={styles.author}>
              {author}
            </AppText>
            <AppText variant="caption" weight="semiBold">
              {license}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: THEME.space.lg },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  heading: { flex: 1 },
  body: { lineHeight: 23 },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: THEME.space.md,
  },
  author: { flexShrink: 1 },
  credit: {
    paddingTop: THEME.space.sm,
    borderTopWidth: THEME.border.thin,
    borderColor: THEME.color.skyTint,
  },
});
