import { isSameDay } from 'date-fns';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdventuresChart } from '@/components/dashboard/adventures-chart';
import { EmptyWeek } from '@/components/dashboard/empty-week';
import { FocusWords } from '@/components/dashboard/focus-words';
import { LanguageTotals } from '@/components/dashboard/language-totals';
import { LevelProposalCard } from '@/components/dashboard/level-proposal-card';
import { MostPracticedWords } from '@/components/dashboard/most-practiced-words';
import { NewWordsChart } from '@/components/dashboard/new-words-chart';
import { WeekStepper } from '@/components/dashboard/week-stepper';
import { WeekTotals } from '@/components/dashboard/week-totals';
import { WeekWords } from '@/components/dashboard/week-words';
import { AppText } from '@/components/ui/app-text';
import { getOverallProgress } from '@/game/progress/overall-progress';
import { getWeekProgress } from '@/game/progress/week-progress';
import { getWeekStart } from '@/game/progress/weeks';
import { useLifecycle } from '@/hooks/use-lifecycle';
import type { ChildProfile, History } from '@/services/storage/records';

type Props = {
  profile: ChildProfile;
  history: History;
  onPractice(): void;
  onEditFocusWords(): void;
};

export function ProgressReport({
  profile,
  history,
  onPractice,
  onEditFocusWords,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => new Date());
  const [selectedWeekStart, setSelectedWeekStart] = useState<Date | null>(null);
  // The Dashboard stays mounted in the background, possibly for days.
  useLifecycle((state) => {
    if (state === 'active') setNow(new Date());
  });

  const currentWeekStart = getWeekStart(now);
  const weekStart = selectedWeekStart ?? currentWeekStart;
  const overall = useMemo(() => getOverallProgress(profile, history, now), [profile, history, now]);
  const week = getWeekProgress(history, overall.words, weekStart);
  const isCurrentWeek = isSameDay(weekStart, currentWeekStart);

  return (
    <>
      <LevelProposalCard profile={profile} proposal={overall.levelProposal} />
      <WeekStepper
        weekStart={weekStart}
        firstWeekStart={overall.firstWeekStart}
        currentWeekStart={currentWeekStart}
        onChange={setSelectedWeekStart}
      />
      {week.isEmpty ? (
        <EmptyWeek name={profile.name} isCurrentWeek={isCurrentWeek} />
      ) : (
        <WeekTotals week={week} />
      )}
      <AdventuresChart days={week.adventuresPerDay} now={now} />
      <NewWordsChart weeks={week.newWordsPerWeek} />
      {week.words.length > 0 && <WeekWords words={week.words} isCurrentWeek={isCurrentWeek} />}
      <FocusWords
        words={overall.focusWords}
        language={profile.activeLanguage}
        onPractice={onPractice}
        onEdit={onEditFocusWords}
      />
      {overall.words.length > 0 && (
        <>
          <LanguageTotals
            totals={overall.languageTotals}
            weekWords={week.words}
            isCurrentWeek={isCurrentWeek}
          />
          <MostPracticedWords words={overall.mostPracticedWords} />
          <AppText variant="caption" align="center" testID="dashboard-voice-note">
            {t('dashboard.voiceNote')}
          </AppText>
        </>
      )}
    </>
  );
}
