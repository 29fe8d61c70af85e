import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ParentStackParams } from '@/app/routes';
import { Kiko } from '@/components/character/kiko';
import { LegalSection } from '@/components/parent/legal-section';
import { AppText } from '@/components/ui/app-text';
import { WindowShell } from '@/components/ui/window-shell';
import { LEGAL_SECTIONS } from '@/constants/legal-sections';
import { THEME } from '@/constants/theme';

const MAX_FONT_SCALE_WITH_KIKO = 1.5;

type Props = NativeStackScreenProps<ParentStackParams, 'Legal'>;

export function LegalScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { document } = route.params;

  return (
    <WindowShell
      title={t(`legal.${document}.title`)}
      onBack={navigation.goBack}
      testID={`legal-${document}`}
    >
      <View style={styles.summary}>
        {fontScale <= MAX_FONT_SCALE_WITH_KIKO && <Kiko pose="wave" size={88} />}
        <AppText variant="label" style={styles.summaryText}>
          {t(`legal.${document}.summary`)}
        </AppText>
      </View>
      {LEGAL_SECTIONS[document].map(({ textKey, picture, credits }) => (
        <LegalSection
          key={textKey}
          heading={t(`legal.${textKey}.heading`)}
          body={t(`legal.${textKey}.body`)}
          picture={picture}
          credits={credits}
        />
      ))}
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.lg },
  summaryText: { flex: 1 },
});
