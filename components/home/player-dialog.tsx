import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CornerBadge } from '@/components/ui/corner-badge';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { useDatabase, useDatabaseSnapshot } from '@/contexts/database-context';
import { useChildTranslation } from '@/hooks/use-translation';
import type { ChildProfile } from '@/services/storage/records';

type Props = { activeProfile: ChildProfile; onAddChild(): void; onClose(): void };

export function PlayerDialog({ activeProfile, onAddChild, onClose }: Props): ReactElement {
  const t = useChildTranslation(activeProfile.activeLanguage);
  const database = useDatabase();
  const { profiles } = useDatabaseSnapshot();
  const [hasSwitchFailed, setHasSwitchFailed] = useState(false);

  function playAs(activeChildId: string): void {
    database.updateSettings({ activeChildId }).then(onClose, () => setHasSwitchFailed(true));
  }

  return (
    <Dialog isVisible onClose={onClose} testID="player-dialog">
      <View style={styles.header}>
        <AppText variant="childTitle" size={24} role="heading" style={styles.text}>
          {t('home.whoIsPlaying')}
        </AppText>
        <IconButton
          icon="close"
          size="child"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          testID="player-dialog-close"
        />
      </View>
      {profiles.map(({ id, name, avatarKey }) => (
        <RaisedPressable
          key={id}
          role="radio"
          accessibilityLabel={name}
          isSelected={id === activeProfile.id}
          onPress={() => playAs(id)}
          tone={id === activeProfile.id ? 'selected' : 'white'}
          radius={THEME.radius.tile}
          contentStyle={styles.player}
          testID={`player-${id}`}
        >
          <Picture name={`avatar/${avatarKey}`} size={64} />
          <AppText variant="childTitle" numberOfLines={1} typedText={name} style={styles.text}>
            {name}
          </AppText>
          {id === activeProfile.id && <CornerBadge />}
        </RaisedPressable>
      ))}
      {hasSwitchFailed && <Notice kind="error" message={t('home.switchFailed')} />}
      <Button
        label={t('home.addChild')}
        icon="lock-closed"
        tone="white"
        size="small"
        onPress={onAddChild}
        testID="player-dialog-add"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  player: { flexDirection: 'row', gap: THEME.space.lg, padding: 10 },
  text: { flex: 1 },
});
