import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotButton } from '@/components/adventure/spot-button';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Kiko } from '@/components/character/kiko';
import { IconButton } from '@/components/ui/icon-button';
import { THEME } from '@/constants/theme';
import { getCurrentTask } from '@/game/round/round-state';
import type { RoundController } from '@/hooks/round/use-round';
import { useTapGuard } from '@/hooks/round/use-tap-guard';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { controller: RoundController };

/** The bottom row: Kiko, "Spot it!", and the flip and skip buttons. */
export function SearchControls({ controller }: Props): ReactElement {
  const { state, dispatch, preview, isSpeaking } = controller;
  const { language, mode } = getCurrentTask(state);
  const t = useChildTranslation(language);
  const { isCompact, scale, columnWidth } = useAdventureLayout();
  const guardSpotTap = useTapGuard();
  const guardSkipTap = useTapGuard();
  const isRecognizing = state.phase === 'recognizing';
  const spotSize = isCompact ? THEME.touchTarget.capture : 132 * scale;

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Kiko
          pose={isRecognizing ? 'think' : 'idle'}
          size={Math.min((columnWidth - spotSize) / 2, 124 * scale)}
          isSpeaking={isSpeaking}
        />
      </View>
      <SpotButton
        language={language}
        size={spotSize}
        isRecognizing={isRecognizing}
        onPress={() => guardSpotTap(() => dispatch({ type: 'captureRequested' }))}
      />
      <View style={[styles.side, styles.buttons]}>
        {mode === 'body' && (
          <IconButton
            icon="camera-reverse"
            size="child"
            accessibilityLabel={t('adventure.flipCamera')}
            isDisabled={isRecognizing}
            onPress={preview.flip}
            testID="flip-button"
          />
        )}
        <IconButton
          icon="play-skip-forward"
          size="child"
          accessibilityLabel={t('adventure.skip')}
          onPress={() => guardSkipTap(() => dispatch({ type: 'taskSkipped' }))}
          testID="skip-button"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  side: { flex: 1 },
  buttons: { alignItems: 'flex-end', gap: THEME.space.sm },
});
