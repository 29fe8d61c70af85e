import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Flag } from '@/components/ui/flag';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import type { ChildProfile } from '@/services/storage/records';

type Props = { profile: ChildProfile; isActive: boolean; onEdit(): void; onPlay(): void };

export function ProfileCard({ profile, isActive, onEdit, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, age, speechLevel, languages, avatarKey } = profile;

  return (
    <Card tone={isActive ? 'selected' : 'white'} style={styles.card} testID={`profile-${id}`}>
      <View style={styles.row}>
        <Picture name={`avatar/${avatarKey}`} size={64} />
        <View style={styles.details}>
          <AppText variant="heading" weight="bold" numberOfLines={2} typedText={name}>
            {name}
          </AppText>
          <AppText variant="caption">
            {t('profiles.summary', { age, level: t(`common.speechLevel.${speechLevel}`) })}
          </AppText>
          <View
            accessible
            aria-label={languages.map((language) => LANGUAGE_NAMES[language]).join(', ')}
            style={styles.flags}
          >
            {languages.map((language) => (
              <Flag key={language} language={language} size={20} />
            ))}
          </View>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('profiles.edit')}
          accessibilityLabel={t('profiles.editLabel', { name })}
          icon="pencil"
          tone="white"
          size="small"
          onPress={onEdit}
          style={styles.action}
          testID={`edit-profile-${id}`}
        />
        {isActive ? (
          <View style={[styles.action, styles.status]}>
            <Icon name="checkmark-circle" size={20} color={THEME.color.link} />
            <AppText variant="label" size={16} color={THEME.color.link} style={styles.statusText}>
              {t('profiles.playing')}
            </AppText>
          </View>
        ) : (
          <Button
            label={t('profiles.playAs')}
            accessibilityLabel={t('profiles.playAsLabel', { name })}
            icon="play"
            tone="mint"
            size="small"
            onPress={onPlay}
            style={styles.action}
            testID={`play-as-${id}`}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: THEME.space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  details: { flex: 1, gap: 2 },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: THEME.space.xs, marginTop: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: THEME.space.sm },
  action: { flexGrow: 1, minWidth: '48%' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: THEME.space.xs,
  },
  statusText: { flexShrink: 1 },
});
