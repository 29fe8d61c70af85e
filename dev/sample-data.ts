import { addMinutes, setHours, startOfDay, subDays } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import { AVATAR_KEYS, type Mode } from '@/content/enums';
import { createSeededRandom } from '@/dev/stand-ins/seeded-random';
import {
  childProfileSchema,
  findSchema,
  sessionSchema,
  type ChildProfile,
  type Find,
  type History,
  type Session,
} from '@/services/storage/records';

const SAMPLE_CHILD_ID = '00000000-0000-4000-8000-000000000001';
const SAMPLE_SESSION_ID = '00000000-0000-4000-8000-000000000002';
const SAMPLE_NAMES = 'Mia Leo Zoé Noah Inês Luca Emma Daan 서윤 Omar Ava Hugo'.split(' ');
const SAMPLE_MODES: Mode[] = ['explore', 'stories', 'mystery', 'letters'];
const SAMPLE_WORD_KEYS =
  `ball shoe book banana cup teddy spoon sock chair bed hat apple towel bowl pillow box
  table shirt pants couch toyCar plate basket blanket cat dog clock door jacket boot lamp bread umbrella
  backpack strawberry pajamas lemon drum puzzle broom flower glove dress pizza bicycle`.split(
    /\s+/,
  );
const TASKS_PER_ROUND = 5;

/** Mia, 3, first words, English and Spanish. Pass a new `id` for a second child. */
export function createSampleProfile(overrides: Partial<ChildProfile> = {}): ChildProfile {
  const languages = overrides.languages ?? ['en', 'es'];
  return childProfileSchema.parse({
    id: SAMPLE_CHILD_ID,
    name: 'Mia',
    age: 3,
    speechLevel: 'firstWords',
    languages,
    activeLanguage: languages[0],
    shuffleLanguages: languages,
    avatarKey: 'fox',
    createdAt: subDays(new Date(), 70).toISOString(),
    ...overrides,
  });
}

/** Up to twelve children, starting with Mia. */
export function createSampleProfiles(profileCount: number): ChildProfile[] {
  return SAMPLE_NAMES.slice(0, profileCount).map((name, index) =>
    createSampleProfile({
      id: index === 0 ? SAMPLE_CHILD_ID : createUuid(),
      name,
      age: 2 + ((index + 1) % 6),
      avatarKey: AVATAR_KEYS[index],
    }),
  );
}

/** Mia's correct Find of a ball, now. */
export function createSampleFind(overrides: Partial<Find> = {}): Find {
  return findSchema.parse({
    id: createUuid(),
    sessionId: SAMPLE_SESSION_ID,
    childId: SAMPLE_CHILD_ID,
    vocabKey: 'ball',
    language: 'en',
    mode: 'explore',
    correct: true,
    saidAloud: true,
    at: new Date().toISOString(),
    targetKey: null,
    confirmedBy: 'recognizer',
    ...overrides,
  });
}

/** Mia's completed Explore round, now. */
export function createSampleSession(overrides: Partial<Session> = {}): Session {
  const startedAt = overrides.startedAt ?? new Date().toISOString();
  return sessionSchema.parse({
    id: createUuid(),
    childId: SAMPLE_CHILD_ID,
    mode: 'explore',
    languages: ['en'],
    startedAt,
    endedAt: startedAt,
    state: 'completed',
    tasksTotal: TASKS_PER_ROUND,
    tasksDone: TASKS_PER_ROUND,
    ...overrides,
  });
}

/** Up to three rounds on each of the last `dayCount` days, with a vocabulary that grows. */
export function createSampleHistory(profile: ChildProfile, dayCount: number): History {
  const getRandom = createSeededRandom(dayCount);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(getRandom() * items.length)]!;
  const history: History = { finds: [], sessions: [] };

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const day = startOfDay(subDays(new Date(), dayCount - 1 - dayIndex));
    const knownWordCount = 5 + ((dayIndex + 1) / dayCount) ** 2 * SAMPLE_WORD_KEYS.length;
    const roundCount = pickItem([0, 1, 1, 2, 3]) || Number(dayIndex === dayCount - 1);

    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      const startedAt = setHours(day, roundIndex);
      const language = pickItem(profile.languages);
      const session = createSampleSession({
        childId: profile.id,
        mode: pickItem(SAMPLE_MODES),
        languages: [language],
        startedAt: startedAt.toISOString(),
      });
      history.sessions.push(session);
      for (let taskIndex = 0; taskIndex < TASKS_PER_ROUND; taskIndex++) {
        history.finds.push(
          createSampleFind({
            sessionId: session.id,
            childId: profile.id,
            mode: session.mode,
            language,
            vocabKey: pickItem(SAMPLE_WORD_KEYS.slice(0, knownWordCount)),
            correct: getRandom() < 0.72,
            saidAloud: getRandom() < 0.6,
            at: addMinutes(startedAt, taskIndex).toISOString(),
          }),
        );
      }
    }
  }
  return history;
}
