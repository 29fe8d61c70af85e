import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/contexts/services-context';
import { useMicrophonePermission } from '@/hooks/use-microphone-permission';

/** The microphone permission's state, and the way to grant it. */
export function MicrophoneNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission } = useMicrophonePermission();

  if (permission === null) return null;
  if (permission === 'granted') {
    return <AppText variant="caption">{t('settings.microphone.granted')}</AppText>;
  }

  // The system shows its prompt only while the permission is undetermined.
  const canPrompt = permission === 'undetermined';
  return (
    <Notice kind="warning" message={t(`settings.microphone.${permission}`)}>
      <Button
        size="small"
        tone="white"
        label={t(canPrompt ? 'settings.microphone.allow' : 'settings.microphone.openSettings')}
        onPress={canPrompt ? requestPermission : system.openSettings}
        testID="settings-microphone"
      />
    </Notice>
  );
}
