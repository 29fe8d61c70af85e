import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KikoMessage } from '@/components/ui/kiko-message';

type Props = { name: string; isCurrentWeek: boolean };

export function EmptyWeek({ name, isCurrentWeek }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <KikoMessage
      pose={isCurrentWeek ? 'wave' : 'sleep'}
      kikoSize={112}
      title={t(isCurrentWeek ? 'dashboard.empty.currentWeek' : 'dashboard.empty.pastWeek')}
      message={isCurrentWeek ? t('dashboard.empty.currentWeekHint', { name }) : undefined}
      typedText={name}
      testID="dashboard-empty"
    />
  );
}
