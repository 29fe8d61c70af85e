import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { doNothing } from 'remeda';

import { Kiko } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { THEME } from '@/constants/theme';
import type { SpeechLevel } from '@/content/enums';
import { useDatabase } from '@/contexts/database-context';
import { createLevelReview, type LevelProposal } from '@/game/progress/level-proposal';
import type { ChildProfile } from '@/services/storage/records';

type Props = { profile: ChildProfile; proposal: LevelProposal | null };

/** The proposal while it is open, and a confirmation once the parent has accepted it. */
export function LevelProposalCard({ profile, proposal }: Props): ReactElement | null {
  const { t } = useTranslation();
  const database = useDatabase();
  const [acceptedLevel, setAcceptedLevel] = useState<SpeechLevel | null>(null);
  const { name, age, speechLevel } = profile;

  function saveLevel(level: SpeechLevel): void {
    setAcceptedLevel(level === speechLevel ? null : level);
    // After a failed write the proposal stays open, and the parent area shows the problem.
    database.updateProfile(profile.id, createLevelReview(level, new Date())).catch(doNothing());
  }

  if (!proposal) {
    if (acceptedLevel !== speechLevel) return null;
    return (
      <Notice
        kind="success"
        message={t('dashboard.proposal.accepted', {
          level: t(`common.speechLevel.${speechLevel}`),
        })}
        onDismiss={() => setAcceptedLevel(null)}
        testID="dashboard-level-accepted"
      />
    );
  }
  return (
    <Card tone="purple" testID="dashboard-proposal">
      <View style={styles.header}>
        <Kiko pose="cheer" size={64} />
        <AppText variant="heading" weight="bold" role="heading" style={styles.title}>
          {t('dashboard.proposal.title')}
        </AppText>
      </View>
      <AppText size={15} typedText={name}>
        {t(`dashboard.proposal.${proposal.reason}`, { name, age })}
      </AppText>
      <AppText variant="label" typedText={name}>
        {t(`dashboard.proposal.question.${proposal.nextLevel}`, { name })}
      </AppText>
      <View style={styles.actions}>
        <Button
          size="small"
          tone="white"
          label={t('dashboard.proposal.dismiss')}
          onPress={() => saveLevel(speechLevel)}
          style={styles.action}
          testID="dashboard-proposal-dismiss"
        />
        <Button
          size="small"
          label={t('dashboard.proposal.accept')}
          onPress={() => saveLevel(proposal.nextLevel)}
          style={styles.action}
          testID="dashboard-proposal-accept"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: THEME.space.sm,
    marginTop: THEME.space.xs,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
