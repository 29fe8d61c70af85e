import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import { Kiko, type KikoPose } from '@/components/character/kiko';
import { BenefitList } from '@/components/paywall/benefit-list';
import { AppText } from '@/components/ui/app-text';
import { Confetti } from '@/components/ui/confetti';
import { IconButton } from '@/components/ui/icon-button';
import { Landscape } from '@/components/ui/landscape';
import { THEME } from '@/constants/theme';

const MIN_SCENE_HEIGHT = 108;
/** In a lower scene the close button would cover the house. */
const MIN_SCENE_HEIGHT_WITH_HOUSE = 164;
const MIN_REGULAR_WIDTH = 360;

type Props = {
  title: string;
  pose: KikoPose;
  hasConfetti: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A white sheet under a scene with Kiko, which takes the height that the sheet leaves. */
export function PaywallSheet({ title, pose, hasConfetti, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [sceneHeight, setSceneHeight] = useState(MIN_SCENE_HEIGHT);

  const isCompact = width < MIN_REGULAR_WIDTH;
  const isTablet = width > THEME.maxContentWidth;
  const safeSceneHeight = sceneHeight - insets.top;
  const hasHouse = safeSceneHeight >= MIN_SCENE_HEIGHT_WITH_HOUSE;
  const kikoSize = clamp(safeSceneHeight - 20, { min: 96, max: Math.min(width / 2, 340) });

  return (
    <View style={styles.screen} testID="paywall">
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Landscape
          horizon={sceneHeight - THEME.space.sm}
          hasHouse={hasHouse}
          style={styles.landscape}
        />
        <View
          onLayout={(event) => setSceneHeight(event.nativeEvent.layout.height)}
          style={[
            styles.scene,
            { minHeight: insets.top + MIN_SCENE_HEIGHT },
            hasHouse && !isTablet && styles.sceneBesideHouse,
          ]}
        >
          <Kiko pose={pose} size={kikoSize} style={styles.kiko} />
        </View>
        <View
          style={[
            styles.sheet,
            { padding: isCompact ? THEME.space.lg : 20 },
            { paddingBottom: THEME.space.xs + (isTablet ? 0 : insets.bottom) },
            isTablet ? styles.tabletSheet : styles.phoneSheet,
          ]}
        >
          <AppText
            variant="title"
            size={isCompact ? 22 : 26}
            role="heading"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          <BenefitList isCompact={isCompact} />
          {children}
        </View>
        {isTablet && (
          <View style={[styles.foreground, { minHeight: insets.bottom + THEME.space.sm }]} />
        )}
      </ScrollView>
      {hasConfetti && <Confetti />}
      <IconButton
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={[styles.close, { top: insets.top + THEME.space.sm }]}
        testID="paywall-close"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME.color.white },
  scrollContent: { flexGrow: 1 },
  landscape: { position: 'absolute', inset: 0 },
  scene: { flexGrow: 4, alignItems: 'center' },
  sceneBesideHouse: { marginRight: '24%' },
  kiko: { position: 'absolute', bottom: THEME.space.sm },
  sheet: {
    gap: THEME.space.md,
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.action,
    backgroundColor: THEME.color.white,
  },
  // The side borders lie just outside the screen.
  phoneSheet: {
    marginHorizontal: -THEME.border.thick,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  tabletSheet: { width: 560, alignSelf: 'center' },
  foreground: { flexGrow: 1 },
  close: { position: 'absolute', right: THEME.space.lg },
});
