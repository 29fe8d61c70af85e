import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useDatabase } from '@/contexts/database-context';
import type { ChildProfile } from '@/services/storage/records';

type Status = 'idle' | 'confirming' | 'deleting' | 'failed';

type Props = { profile: ChildProfile };

export function DeleteProfileButton({ profile: { id, name } }: Props): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const [status, setStatus] = useState<Status>('idle');

  function deleteProfile(): void {
    setStatus('deleting');
    database.deleteProfile(id).catch(() => setStatus('failed'));
  }

  return (
    <>
      <Button
        label={t('profiles.editor.delete')}
        icon="trash-outline"
        tone="coral"
        size="small"
        onPress={() => setStatus('confirming')}
        testID="delete-profile"
      />
      <ConfirmDialog
        isVisible={status !== 'idle'}
        title={t('profiles.editor.deleteTitle', { name })}
        message={t('profiles.editor.deleteMessage')}
        typedText={name}
        confirmLabel={t('profiles.editor.delete')}
        isDestructive
        isLoading={status === 'deleting'}
        onConfirm={deleteProfile}
        onCancel={() => setStatus('idle')}
        testID="delete-dialog"
      >
        {status === 'failed' && <Notice kind="error" message={t('profiles.editor.deleteFailed')} />}
      </ConfirmDialog>
    </>
  );
}
