import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParentLock } from '@/components/home/parent-lock';
import { AppText } from '@/components/ui/app-text';
import { LanguageButton } from '@/components/ui/language-button';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { useChildTranslation } from '@/hooks/use-translation';
import type { ChildProfile } from '@/services/storage/records';

type Props = { profile: ChildProfile; onSwitchPlayer(): void; onOpenParentArea(): void };

export function HomeHeader({ profile, onSwitchPlayer, onOpenParentArea }: Props): ReactElement {
  const { name, avatarKey, activeLanguage } = profile;
  const t = useChildTranslation(activeLanguage);

  return (
    <View style={styles.header}>
      <RaisedPressable
        accessibilityLabel={t('home.switchPlayer', { name })}
        onPress={onSwitchPlayer}
        radius={THEME.radius.pill}
        style={styles.player}
        contentStyle={styles.playerContent}
        testID="switch-player"
      >
        <Picture name={`avatar/${avatarKey}`} size={42} />
        <AppText
          variant="childBody"
          weight="bold"
          numberOfLines={1}
          typedText={name}
          style={styles.name}
        >
          {name}
        </AppText>
      </RaisedPressable>
      <LanguageButton />
      <ParentLock onOpen={onOpenParentArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The lock's hint overhangs the greeting below.
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  player: { flexShrink: 1, height: THEME.touchTarget.child, marginRight: 'auto' },
  playerContent: { flexDirection: 'row', gap: THEME.space.sm, paddingLeft: 10, paddingRight: 18 },
  name: { flexShrink: 1 },
});
