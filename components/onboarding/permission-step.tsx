import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'remeda';

import { Kiko } from '@/components/character/kiko';
import { FactRow } from '@/components/onboarding/fact-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Landscape } from '@/components/ui/landscape';
import { Picture } from '@/components/ui/picture';
import { RaisedSurface } from '@/components/ui/raised-surface';
import { TextButton } from '@/components/ui/text-button';
import { WindowShell } from '@/components/ui/window-shell';
import { THEME } from '@/constants/theme';

/** The height of everything but the illustration, at a font scale of 1. */
const TEXT_HEIGHT_DP = 620;

type Props = {
  permission: 'camera' | 'microphone';
  isLoading: boolean;
  onBack(): void;
  onContinue(): void;
  /** Makes the permission optional. */
  onSkip?(): void;
};

/** Explains a permission before the system asks for it. */
export function PermissionStep({
  permission,
  isLoading,
  onBack,
  onContinue,
  onSkip,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const sceneHeight = clamp(Math.min(height - TEXT_HEIGHT_DP, width * 0.58), {
    min: 110,
    max: 360,
  });
  const isCamera = permission === 'camera';

  return (
    <WindowShell
      title={t(`onboarding.${permission}.title`)}
      onBack={onBack}
      contentStyle={styles.content}
      testID={`onboarding-${permission}`}
      footer={
        <>
          <Button
            label={t('common.continue')}
            isLoading={isLoading}
            onPress={onContinue}
            testID={`allow-${permission}`}
          />
          {onSkip && (
            <TextButton
              label={t('onboarding.microphone.skip')}
              isDisabled={isLoading}
              onPress={onSkip}
              testID={`skip-${permission}`}
            />
          )}
        </>
      }
    >
      <View style={[styles.frame, { height: sceneHeight }]}>
        <Landscape horizon="80%" hasHouse={false} style={styles.scene}>
          <Kiko pose={isCamera ? 'wave' : 'listen'} size={sceneHeight * 0.82} />
          <RaisedSurface radius={THEME.radius.tile} style={styles.pictureCard}>
            <Picture name={`ui/${permission}`} size={sceneHeight * 0.38} style={styles.picture} />
          </RaisedSurface>
        </Landscape>
      </View>
      <AppText variant="title" size={22} role="heading" align="center" style={styles.heading}>
        {t(`onboarding.${permission}.question`)}
      </AppText>
      <FactRow
        picture={isCamera ? 'mode/explore' : 'ui/party'}
        tone="yellow"
        text={t(`onboarding.${permission}.use`)}
      />
      <FactRow
        picture={isCamera ? 'ui/sparkles' : 'ui/speechBalloon'}
        tone="purple"
        text={t(`onboarding.${permission}.local`)}
      />
      <FactRow picture="ui/shield" tone="mint" text={t(`onboarding.${permission}.privacy`)} />
      <AppText variant="caption" align="center">
        {t(`onboarding.${permission}.next`)}
      </AppText>
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  frame: {
    overflow: 'hidden',
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.tile,
  },
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: THEME.space.md,
  },
  pictureCard: { transform: [{ rotate: '6deg' }] },
  picture: { margin: THEME.space.md },
  heading: { marginHorizontal: THEME.space.xxl, marginVertical: THEME.space.xs },
});
