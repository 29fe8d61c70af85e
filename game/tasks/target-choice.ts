import { partition, sortBy, unique } from 'remeda';

import { SPEECH_LEVELS, type Language } from '@/content/enums';
import { isRequestableByName, type VocabItem } from '@/content/vocabulary';
import { shuffleValues, type GetRandom } from '@/game/random';
import type { TargetHistory } from '@/game/tasks/target-history';
import { TASKS_PER_ROUND } from '@/game/tasks/task';
import type { ChildProfile } from '@/services/storage/records';

/** Nearly every home has these and the models rarely miss them, so a first task succeeds. */
export const STARTER_KEYS = ['shoe', 'cup', 'chair'];

export const MAX_FOCUS_TARGETS_PER_ROUND = 2;
const MAX_REVIEW_TARGETS_PER_ROUND = 2;

/** A smaller pool is filled with the earliest words above the child's level. */
const MIN_POOL_SIZE = 10;

export type ChoiceContext = {
  profile: ChildProfile;
  language: Language;
  history: TargetHistory;
  getRandom: GetRandom;
};

/** A word or a letter. */
type Candidate = { key: string; isFocus: boolean; isStarter: boolean };

/** True if a prompt may name the item to this child. A focus word needs no reliable model. */
export function canRequestWord(item: VocabItem, profile: ChildProfile): boolean {
  if (item.safetyClass !== 'requestable' || item.isGeneral) return false;
  if (profile.excludedWordKeys.includes(item.key)) return false;
  return isRequestableByName(item) || profile.focusWordKeys.includes(item.key);
}

/** Drops targets in their skip cooldown, unless they are focus words or no other is left. */
function removeCooldownTargets(candidates: Candidate[], history: TargetHistory): Candidate[] {
  const remaining = candidates.filter(
    ({ key, isFocus }) => isFocus || !history.cooldownTargets.has(key),
  );
  return remaining.length > 0 ? remaining : candidates;
}

/**
 * Chooses up to five different targets and returns them in playing order. The priority is: focus
 * words, words found but not yet said, new words in the order of `candidates`, then the rest by
 * the time since their last Find.
 */
export function chooseTargets(candidates: Candidate[], context: ChoiceContext): string[] {
  const { history, getRandom } = context;
  const { records } = history;
  const pool = removeCooldownTargets(candidates, history);
  const leastRecentFirst = sortBy(pool, ({ key }) => records.get(key)?.lastFindIndex ?? -1);

  const starters = history.isFirstRound ? pool.filter(({ isStarter }) => isStarter) : [];
  const firstTargets = shuffleValues(starters, getRandom).slice(0, 1);
  const focusTargets = leastRecentFirst
    .filter(({ isFocus }) => isFocus)
    .slice(0, MAX_FOCUS_TARGETS_PER_ROUND);
  const reviewTargets = leastRecentFirst
    .filter(({ key, isFocus }) => !isFocus && records.get(key)?.wasSaid === false)
    .slice(0, MAX_REVIEW_TARGETS_PER_ROUND);

  const chosen = unique([...firstTargets, ...focusTargets, ...reviewTargets, ...leastRecentFirst]);
  const otherTargets = chosen.slice(firstTargets.length, TASKS_PER_ROUND);
  return [...firstTargets, ...shuffleValues(otherTargets, getRandom)].map(({ key }) => key);
}

/** Chooses up to five different words of `items`. Empty if the parent has excluded them all. */
export function chooseWordKeys(items: VocabItem[], context: ChoiceContext): string[] {
  const { profile, history } = context;
  const levelIndex = SPEECH_LEVELS.indexOf(profile.speechLevel);
  const isFocus = (item: VocabItem): boolean => profile.focusWordKeys.includes(item.key);

  const [levelItems, laterItems] = partition(
    sortBy(
      items.filter((item) => canRequestWord(item, profile)),
      (item) => item.acquisitionMonth,
    ),
    (item) => isFocus(item) || SPEECH_LEVELS.indexOf(item.minLevel) <= levelIndex,
  );
  const availableCount = levelItems.filter(({ key }) => !history.cooldownTargets.has(key)).length;
  const pool = [...levelItems, ...laterItems.slice(0, Math.max(0, MIN_POOL_SIZE - availableCount))];

  const candidates = pool.map((item) => ({
    key: item.key,
    isFocus: isFocus(item),
    isStarter: STARTER_KEYS.includes(item.key),
  }));
  return chooseTargets(candidates, context);
}
