import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import { Kiko, type KikoPose } from '@/components/character/kiko';
import { IconButton } from '@/components/ui/icon-button';
import { Landscape } from '@/components/ui/landscape';
import { THEME } from '@/constants/theme';

const SHEET_RADIUS = THEME.radius.action;
const MIN_SCENE_HEIGHT = 112;

type Props = { pose: KikoPose; onClose(): void; children: ReactNode };

/** A white sheet under a scene with Kiko, which takes the height that the sheet leaves. */
export function PaywallSheet({ pose, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [sceneHeight, setSceneHeight] = useState(MIN_SCENE_HEIGHT);
  const kikoSize = clamp(sceneHeight - insets.top - 20, {
    min: 96,
    max: Math.min(width * 0.56, 340),
  });

  return (
    <View style={styles.screen} testID="paywall">
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Landscape horizon={sceneHeight - THEME.space.sm} style={styles.landscape} />
        <View
          onLayout={(event) => setSceneHeight(event.nativeEvent.layout.height)}
          style={[styles.scene, { minHeight: insets.top + MIN_SCENE_HEIGHT }]}
        >
          <Kiko pose={pose} size={kikoSize} style={styles.kiko} />
        </View>
        <View
          style={[
            styles.sheet,
            width <= THEME.maxContentWidth && styles.fullWidthSheet,
            { paddingBottom: Math.max(insets.bottom, THEME.space.sm) },
          ]}
        >
          {children}
        </View>
      </ScrollView>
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
  scene: { flexGrow: 1, alignItems: 'center' },
  kiko: { position: 'absolute', bottom: THEME.space.sm },
  landscape: { position: 'absolute', inset: 0 },
  sheet: {
    width: THEME.maxContentWidth,
    alignSelf: 'center',
    gap: THEME.space.md,
    padding: 20,
    borderWidth: THEME.border.thick,
    borderBottomWidth: 0,
    borderColor: THEME.color.ink,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: THEME.color.white,
  },
  fullWidthSheet: { width: 'auto', alignSelf: 'stretch', marginHorizontal: -THEME.border.thick },
  close: { position: 'absolute', right: THEME.space.lg },
});
