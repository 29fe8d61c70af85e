import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowIcon } from '@/components/settings/row-icon';
import { SettingsSection } from '@/components/settings/settings-section';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { THEME } from '@/constants/theme';
import { useDatabase } from '@/contexts/database-context';
import { useEntitlement } from '@/contexts/entitlement-context';

export function EraseSection(): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { checkEntitlement } = useEntitlement();
  const [step, setStep] = useState<'idle' | 'confirming' | 'erasing' | 'failed'>('idle');

  /** The root navigator returns to onboarding once the profiles are gone. */
  function eraseAllData(): void {
    setStep('erasing');
    database
      .eraseAllData()
      .catch(() => setStep('failed'))
      .finally(checkEntitlement);
  }

  return (
    <SettingsSection heading={t('settings.erase.heading')}>
      <ListRow
        title={t('settings.erase.action')}
        titleColor={THEME.color.danger}
        subtitle={t('settings.erase.description')}
        leading={<RowIcon name="trash" tone="coral" />}
        onPress={() => setStep('confirming')}
        testID="settings-erase"
      />
      <ConfirmDialog
        isVisible={step !== 'idle'}
        isDestructive
        isLoading={step === 'erasing'}
        title={t('settings.erase.confirmTitle')}
        message={t('settings.erase.confirmMessage')}
        confirmLabel={t('settings.erase.confirm')}
        onConfirm={eraseAllData}
        onCancel={() => setStep('idle')}
        testID="erase"
      >
        {step === 'failed' && <Notice kind="error" message={t('settings.erase.failed')} />}
      </ConfirmDialog>
    </SettingsSection>
  );
}
