import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { Kiko } from '@/components/character/kiko';
import type { HomeLayout } from '@/components/home/home-layout';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { TapTarget } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';
import { useChildTranslation } from '@/hooks/use-translation';
import type { ChildProfile } from '@/services/storage/records';

type Props = {
  profile: ChildProfile;
  layout: HomeLayout;
  isSpeaking: boolean;
  isMuted: boolean;
  onReplay(): void;
};

export function HomeGreeting({
  profile: { name, activeLanguage },
  layout: { isLandscape, kikoSize, heroHeight, menuWidth },
  isSpeaking,
  isMuted,
  onReplay,
}: Props): ReactElement {
  const t = useChildTranslation(activeLanguage);
  const greeting = t('home.greeting', { name });
  const invitation = t('home.invitation');
  const fontSize = clamp(kikoSize * 0.11, { min: 15, max: 30 });
  // Keeps the bubble beside Kiko's head when the row is taller than Kiko.
  const spareHeight = Math.max(0, heroHeight - kikoSize - THEME.space.xs);

  return (
    <TapTarget
      accessibilityLabel={`${greeting} ${invitation}`}
      accessibilityHint={isMuted ? t('home.soundOff') : undefined}
      onPress={onReplay}
      style={
        isLandscape
          ? styles.column
          : [styles.row, { width: menuWidth, height: heroHeight, paddingTop: spareHeight }]
      }
      testID="home-greeting"
    >
      <Kiko
        pose="wave"
        size={kikoSize}
        isSpeaking={isSpeaking}
        style={!isLandscape && styles.kiko}
      />
      <SpeechBubble style={[styles.bubble, { paddingVertical: fontSize * 0.55 }]}>
        <AppText
          variant="childBody"
          weight="bold"
          size={fontSize * 1.15}
          numberOfLines={1}
          typedText={name}
        >
          {greeting}
        </AppText>
        <AppText variant="childBody" weight="medium" size={fontSize} numberOfLines={2}>
          {invitation}
        </AppText>
        {isMuted && (
          <View style={styles.mutedBadge} testID="muted-icon">
            <Icon name="volume-mute" size={20} color={THEME.color.white} />
          </View>
        )}
      </SpeechBubble>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: THEME.space.xs },
  column: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: THEME.space.md },
  kiko: { alignSelf: 'flex-end', marginBottom: THEME.space.xs },
  bubble: { maxWidth: '100%', gap: 0, paddingHorizontal: 14 },
  mutedBadge: {
    position: 'absolute',
    right: -THEME.space.md,
    bottom: -THEME.space.xl,
    padding: 7,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.ink,
  },
});
