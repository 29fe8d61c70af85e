import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Picture, type PictureName } from '@/components/ui/picture';
import { THEME, type Tone } from '@/constants/theme';

type Props = { picture: PictureName; tone: Tone; title?: string; text: string };

export function FactRow({ picture, tone, title, text }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.picture, { backgroundColor: THEME.tone[tone].face }]}>
        <Picture name={picture} size={36} />
      </View>
      <View style={styles.text}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText size={title ? 15 : 17} color={title ? THEME.color.mutedText : THEME.color.ink}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  picture: { padding: THEME.space.sm, borderRadius: THEME.radius.card },
  text: { flex: 1 },
});
