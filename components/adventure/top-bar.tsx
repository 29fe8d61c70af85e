import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressStars } from '@/components/adventure/progress-stars';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LanguageButton } from '@/components/ui/language-button';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import type { RoundState } from '@/game/round/round-state';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { state: RoundState; onLeave(): void; onChangeLanguage(language: Language): void };

export function TopBar({ state, onLeave, onChangeLanguage }: Props): ReactElement {
  const { language } = state;
  const t = useChildTranslation(language);
  const { soundOn } = useDatabaseSnapshot().settings;
  const { paddingTop, gap } = useAdventureLayout();

  return (
    <View style={[styles.bar, { top: paddingTop, left: gap, right: gap }]}>
      <IconButton
        icon="home"
        size="child"
        accessibilityLabel={t('common.home')}
        onPress={onLeave}
        testID="leave-button"
      />
      <View>
        <ProgressStars state={state} />
        {!soundOn && (
          <View
            accessible
            aria-label={t('adventure.muted')}
            style={styles.muted}
            testID="muted-icon"
          >
            <Icon name="volume-mute" size={16} />
          </View>
        )}
      </View>
      <LanguageButton
        language={language}
        onChange={onChangeLanguage}
        testID="round-language-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  muted: {
    position: 'absolute',
    right: -2,
    bottom: -14,
    padding: 3,
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.white,
  },
});
