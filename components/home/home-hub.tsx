import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ParentDestination, RootScreenProps } from '@/app/routes';
import { AskGrownUpDialog } from '@/components/home/ask-grown-up-dialog';
import { HomeGreeting } from '@/components/home/home-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { getHomeLayout } from '@/components/home/home-layout';
import { HomeMenu } from '@/components/home/home-menu';
import type { TileRestriction } from '@/components/home/mode-tile';
import { PlayerDialog } from '@/components/home/player-dialog';
import { Landscape } from '@/components/ui/landscape';
import { THEME } from '@/constants/theme';
import type { Mode } from '@/content/enums';
import { createUtterance, type LineId } from '@/content/lines';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { useCameraDenied } from '@/hooks/use-camera-denied';
import { useModeSelection } from '@/hooks/use-mode-selection';
import { useSpeech } from '@/hooks/use-speech';
import type { ChildProfile } from '@/services/storage/records';

/** More profiles mean a therapist's device, where a child must not see the other names. */
const MAX_UNGATED_PROFILE_COUNT = 3;

type Props = { profile: ChildProfile };

export function HomeHub({ profile }: Props): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Home'>['navigation']>();
  const { profiles, settings } = useDatabaseSnapshot();
  const { speak, stopSpeaking, isSpeaking } = useSpeech();
  const isCameraDenied = useCameraDenied();
  const [isChoosingPlayer, setIsChoosingPlayer] = useState(false);
  const language = profile.activeLanguage;

  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const layout = getHomeLayout(width, height - insets.top - insets.bottom);
  const { isLandscape, gap, padding, heroHeight } = layout;

  const speakLines = useCallback(
    (lineIds: LineId[]) => speak(createUtterance(language, lineIds)),
    [speak, language],
  );
  const { selectedMode, isModeLocked, selectMode, clearSelection } = useModeSelection(
    speakLines,
    (mode) =>
      mode === 'stories'
        ? navigation.navigate('StoryPicker')
        : navigation.navigate('Adventure', { mode }),
  );

  useFocusEffect(
    useCallback(() => {
      void speakLines(['shared.homeGreeting']);
      return stopSpeaking;
    }, [speakLines, stopSpeaking]),
  );

  // A dialog would stay on top of the next screen.
  useFocusEffect(useCallback(() => () => setIsChoosingPlayer(false), []));

  function openParentArea(destination: ParentDestination): void {
    navigation.navigate('Parent', { destination });
  }

  function switchPlayer(): void {
    clearSelection();
    if (profiles.length > MAX_UNGATED_PROFILE_COUNT) return openParentArea('profiles');
    setIsChoosingPlayer(true);
    void speakLines(['shared.whoIsPlaying']);
  }

  function getRestriction(mode: Mode): TileRestriction | null {
    if (isModeLocked(mode)) return 'locked';
    return mode === 'explore' && isCameraDenied ? 'cameraOff' : null;
  }

  return (
    <Landscape
      horizon={isLandscape ? '62%' : insets.top + THEME.touchTarget.child + 2 * gap + heroHeight}
      hasHouse={!isLandscape && heroHeight > 120}
      testID="home"
    >
      <View
        style={[
          styles.content,
          { gap, paddingHorizontal: padding },
          { paddingTop: insets.top + gap, paddingBottom: insets.bottom + gap },
        ]}
      >
        <HomeHeader
          profile={profile}
          onSwitchPlayer={switchPlayer}
          onOpenParentArea={() => openParentArea('dashboard')}
        />
        <View style={[styles.body, isLandscape && { flexDirection: 'row', gap }]}>
          <HomeGreeting
            profile={profile}
            layout={layout}
            isSpeaking={isSpeaking}
            isMuted={!settings.soundOn}
            onReplay={() => speakLines(['shared.homeGreeting'])}
          />
          <HomeMenu
            language={language}
            layout={layout}
            selectedMode={selectedMode}
            getRestriction={getRestriction}
            onSelectMode={selectMode}
            onOpenStickerBook={() => navigation.navigate('StickerBook')}
          />
        </View>
      </View>
      {isChoosingPlayer && (
        <PlayerDialog
          activeProfile={profile}
          onAddChild={() => openParentArea('profiles')}
          onClose={() => setIsChoosingPlayer(false)}
        />
      )}
      {selectedMode && isModeLocked(selectedMode) && (
        <AskGrownUpDialog
          language={language}
          onOpenGate={() => openParentArea('paywall')}
          onClose={clearSelection}
        />
      )}
    </Landscape>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  body: { flex: 1, alignItems: 'center' },
});
