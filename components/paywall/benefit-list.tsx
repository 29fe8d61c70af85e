import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';

const BENEFITS = [
  { name: 'adventures', picture: 'ui/map' },
  { name: 'languages', picture: 'ui/globe' },
  { name: 'privacy', picture: 'ui/shield' },
] as const;

type Props = { isCompact: boolean };

export function BenefitList({ isCompact }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, picture }) => (
        <View key={name} style={styles.row}>
          <Picture name={picture} size={isCompact ? 24 : 30} />
          <AppText size={isCompact ? 14 : 16} style={styles.text}>
            {t(`paywall.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: THEME.space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  text: { flex: 1 },
});
