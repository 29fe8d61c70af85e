import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Flag } from '@/components/ui/flag';
import { IconButton } from '@/components/ui/icon-button';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { createUtterance } from '@/content/lines';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { useSpeech } from '@/hooks/use-speech';
import { VOICES, type Voice } from '@/services/types';
import { getVoice } from '@/services/voice';

type Props = { language: Language };

export function VoiceCard({ language }: Props): ReactElement {
  const { t } = useTranslation();
  const { audioOutput, system } = useServices();
  const { settings } = useDatabaseSnapshot();
  const saveSettings = useSaveSettings();
  const { speak, isSpeaking } = useSpeech();
  const [hasDeviceVoice, setHasDeviceVoice] = useState(true);

  useEffect(() => {
    audioOutput.hasDeviceVoice(language).then(setHasDeviceVoice, () => setHasDeviceVoice(false));
  }, [audioOutput, language]);

  const languageName = LANGUAGE_NAMES[language];
  const selectedVoice = hasDeviceVoice ? getVoice(language, settings, system.getLocale()) : 'clips';

  function playSample(): Promise<void> {
    return speak(createUtterance(language, ['word.ball.name', 'shared.yourTurn']));
  }

  async function selectVoice(voice: Voice): Promise<void> {
    await saveSettings({ voiceByLanguage: { ...settings.voiceByLanguage, [language]: voice } });
    await playSample();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Flag language={language} size={36} />
        <AppText variant="label" style={styles.name}>
          {languageName}
        </AppText>
        <IconButton
          icon={isSpeaking ? 'volume-high' : 'play'}
          tone={isSpeaking ? 'primary' : 'yellow'}
          accessibilityLabel={t('settings.voices.playSample', { language: languageName })}
          isDisabled={!settings.soundOn}
          onPress={playSample}
          testID={`voice-${language}-sample`}
        />
      </View>
      <View role="radiogroup" style={styles.voices}>
        {VOICES.map((voice) => (
          <Chip
            key={voice}
            role="radio"
            label={t(`settings.voices.${voice}`)}
            accessibilityLabel={t(`settings.voices.${voice}Label`, { language: languageName })}
            isSelected={voice === selectedVoice}
            isDisabled={voice === 'device' && !hasDeviceVoice}
            onPress={() => selectVoice(voice)}
            style={styles.voice}
            testID={`voice-${language}-${voice}`}
          />
        ))}
      </View>
      {!hasDeviceVoice && <AppText variant="caption">{t('settings.voices.noDeviceVoice')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: THEME.space.xs, paddingVertical: THEME.space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  name: { flex: 1 },
  voices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: THEME.space.sm },
  voice: { flexGrow: 1, minWidth: '45%' },
});
