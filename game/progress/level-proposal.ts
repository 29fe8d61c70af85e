import { addWeeks, subWeeks } from 'date-fns';

import type { SpeechLevel } from '@/content/enums';
import { getWeekInterval, getWeekStart, isInInterval } from '@/game/progress/weeks';
import type { ChildProfile, Find } from '@/services/storage/records';

const MIN_ATTEMPTS_PER_WEEK = 10;
/** Exclusive. */
const CORRECT_RATIO_THRESHOLD = 0.8;
const WEEKS_BETWEEN_PROPOSALS = 4;

type NextLevel = Exclude<SpeechLevel, 'firstWords'>;

const NEXT_LEVELS: Partial<Record<SpeechLevel, NextLevel>> = {
  firstWords: 'phrases',
  phrases: 'sentences',
};

export type LevelProposal = { reason: 'results' | 'age'; nextLevel: NextLevel };

export function getLevelProposal(
  profile: ChildProfile,
  finds: Find[],
  now: Date,
): LevelProposal | null {
  const nextLevel = NEXT_LEVELS[profile.speechLevel];
  if (!nextLevel) return null;
  if (profile.hasAgeIncreased) return { reason: 'age', nextLevel };
  if (wasReviewedRecently(profile, now)) return null;

  const lastTwoWeekStarts = [1, 2].map((weekCount) => subWeeks(getWeekStart(now), weekCount));
  const hasHighResults = lastTwoWeekStarts.every((start) => isWeekAboveThreshold(finds, start));
  return hasHighResults ? { reason: 'results', nextLevel } : null;
}

/** The profile changes for a parent's answer. A dismissal passes the current `speechLevel`. */
export function createLevelReview(speechLevel: SpeechLevel, now: Date): Partial<ChildProfile> {
  return { speechLevel, hasAgeIncreased: false, levelReviewedAt: now.toISOString() };
}

function wasReviewedRecently({ levelReviewedAt }: ChildProfile, now: Date): boolean {
  return levelReviewedAt !== null && now < addWeeks(levelReviewedAt, WEEKS_BETWEEN_PROPOSALS);
}

function isWeekAboveThreshold(finds: Find[], weekStart: Date): boolean {
  const week = getWeekInterval(weekStart);
  // Explore has no wrong answers, so it would inflate the ratio.
  const attempts = finds.filter(({ mode, at }) => mode !== 'explore' && isInInterval(at, week));
  const correctCount = attempts.filter(({ correct }) => correct).length;
  return (
    attempts.length >= MIN_ATTEMPTS_PER_WEEK &&
    correctCount / attempts.length > CORRECT_RATIO_THRESHOLD
  );
}
