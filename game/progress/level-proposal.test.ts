import { times } from 'remeda';

import type { Mode } from '@/content/enums';
import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import { createLevelReview, getLevelProposal } from '@/game/progress/level-proposal';
import type { Find } from '@/services/storage/records';

const NOW = new Date(2026, 5, 24, 12);
const LAST_WEEK = new Date(2026, 5, 17);
const TWO_WEEKS_AGO = new Date(2026, 5, 10);
const THREE_WEEKS_AGO = new Date(2026, 5, 3);

function createAttempts(
  date: Date,
  correctCount: number,
  attemptCount: number,
  mode: Mode = 'colors',
): Find[] {
  return times(attemptCount, (index) =>
    createSampleFind({ at: date.toISOString(), correct: index < correctCount, mode }),
  );
}

const profile = createSampleProfile({ speechLevel: 'firstWords' });
const highResults = [...createAttempts(TWO_WEEKS_AGO, 9, 10), ...createAttempts(LAST_WEEK, 9, 10)];

describe('by results', () => {
  test('proposes the next level after two completed weeks above 80%', () => {
    expect(getLevelProposal(profile, highResults, NOW)).toEqual({
      reason: 'results',
      nextLevel: 'phrases',
    });
  });

  test.each([
    ['is at exactly 80%', createAttempts(TWO_WEEKS_AGO, 8, 10)],
    ['has only 9 attempts', createAttempts(TWO_WEEKS_AGO, 9, 9)],
    ['was played in Explore', createAttempts(TWO_WEEKS_AGO, 10, 10, 'explore')],
    ['is not completed', createAttempts(NOW, 10, 10)],
    ['is not consecutive', createAttempts(THREE_WEEKS_AGO, 10, 10)],
  ])('proposes nothing when one of the two weeks %s', (_, otherWeekFinds) => {
    const finds = [...otherWeekFinds, ...createAttempts(LAST_WEEK, 10, 10)];

    expect(getLevelProposal(profile, finds, NOW)).toBeNull();
  });

  test('proposes nothing at the highest level', () => {
    expect(getLevelProposal({ ...profile, speechLevel: 'sentences' }, highResults, NOW)).toBeNull();
  });

  test('proposes nothing until four weeks after a dismissal', () => {
    const review = createLevelReview('firstWords', new Date(2026, 4, 27, 12, 1));

    expect(getLevelProposal({ ...profile, ...review }, highResults, NOW)).toBeNull();
  });

  test('proposes again four weeks after a dismissal', () => {
    const review = createLevelReview('firstWords', new Date(2026, 4, 27, 12));

    expect(getLevelProposal({ ...profile, ...review }, highResults, NOW)?.reason).toBe('results');
  });
});

describe('by age', () => {
  const olderProfile = createSampleProfile({ speechLevel: 'phrases', hasAgeIncreased: true });

  test('proposes the next level after the age was raised', () => {
    expect(getLevelProposal(olderProfile, [], NOW)).toEqual({
      reason: 'age',
      nextLevel: 'sentences',
    });
  });

  test('proposes nothing once the parent has answered', () => {
    const review = createLevelReview('phrases', NOW);

    expect(getLevelProposal({ ...olderProfile, ...review }, [], NOW)).toBeNull();
  });
});
