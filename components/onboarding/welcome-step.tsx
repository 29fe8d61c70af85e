import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import { Kiko } from '@/components/character/kiko';
import { FactRow } from '@/components/onboarding/fact-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Landscape } from '@/components/ui/landscape';
import { OutlinedTitle } from '@/components/ui/outlined-title';
import { THEME } from '@/constants/theme';

const APP_NAME = 'Sayfari';
/** The height that the text and the button take at a font scale of 1. */
const SHEET_HEIGHT_DP = 400;

type Props = { onStart(): void };

export function WelcomeStep({ onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sceneHeight = clamp(height - insets.top - insets.bottom - SHEET_HEIGHT_DP, {
    min: 170,
    max: 760,
  });

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]} testID="welcome">
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Landscape
          horizon="84%"
          hasHouse={width >= THEME.maxContentWidth}
          style={[styles.scene, { minHeight: sceneHeight + insets.top, paddingTop: insets.top }]}
        >
          <OutlinedTitle text={APP_NAME} size={sceneHeight * 0.17} />
          <Kiko pose="wave" size={sceneHeight * 0.62} />
        </Landscape>
        <View style={styles.sheet}>
          <View style={styles.column}>
            <AppText variant="title" size={24} role="heading" align="center">
              {t('onboarding.welcome.tagline')}
            </AppText>
            <FactRow
              picture="ui/grownUp"
              tone="yellow"
              title={t('onboarding.welcome.holdTitle')}
              text={t('onboarding.welcome.holdText')}
            />
            <FactRow
              picture="ui/footprints"
              tone="mint"
              title={t('onboarding.welcome.safetyTitle')}
              text={t('onboarding.welcome.safetyText')}
            />
            <FactRow
              picture="ui/hourglass"
              tone="purple"
              title={t('onboarding.welcome.waitTitle')}
              text={t('onboarding.welcome.waitText')}
            />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <Button label={t('onboarding.welcome.start')} onPress={onStart} testID="onboarding-start" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME.color.white },
  scrollContent: { flexGrow: 1 },
  scene: { alignItems: 'center', justifyContent: 'space-evenly', paddingBottom: THEME.space.lg },
  // The negative side margins move the side borders off screen.
  sheet: {
    marginTop: -THEME.space.xl,
    marginHorizontal: -THEME.border.thick,
    paddingHorizontal: THEME.border.thick,
    paddingTop: THEME.space.lg,
    paddingBottom: THEME.space.sm,
    borderWidth: THEME.border.thick,
    borderBottomWidth: 0,
    borderColor: THEME.color.ink,
    borderTopLeftRadius: THEME.radius.action,
    borderTopRightRadius: THEME.radius.action,
    backgroundColor: THEME.color.white,
  },
  column: {
    width: '100%',
    maxWidth: THEME.maxContentWidth,
    alignSelf: 'center',
    gap: THEME.space.lg,
    paddingHorizontal: THEME.space.lg,
  },
  footer: { paddingVertical: THEME.space.md },
});
