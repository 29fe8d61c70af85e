import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KikoMessage } from '@/components/ui/kiko-message';
import { WindowShell } from '@/components/ui/window-shell';
import { useServices } from '@/contexts/services-context';

type Props = { onDone(): void };

/** Opens the system settings when it mounts, and explains the way there if that fails. */
export function SystemSettingsLauncher({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const handleOpened = useEffectEvent(onDone);
  useEffect(() => {
    system.openSettings().then(
      () => handleOpened(),
      () => setHasFailed(true),
    );
  }, [system]);

  return (
    <WindowShell title={t('parent.systemSettings.title')} onBack={onDone}>
      {hasFailed ? (
        <KikoMessage
          title={t('parent.systemSettings.failedTitle')}
          message={t('parent.systemSettings.failed')}
        />
      ) : (
        <KikoMessage title={t('parent.systemSettings.opening')} pose="wave" isLoading />
      )}
    </WindowShell>
  );
}
