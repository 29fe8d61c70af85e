import { createSampleProfile } from '@/dev/sample-data';
import {
  buildProfile,
  getEmptyFormValues,
  getProfileChanges,
  profileFormSchema,
  SELECTABLE_WORDS,
  type ProfileFormValues,
} from '@/game/profile-form';
import type { ChildProfile } from '@/services/storage/records';

const NOW = new Date('2027-01-13T10:00:00.000Z');
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const VALUES = profileFormSchema.parse(createSampleProfile());

function parseForm(changes: Partial<ProfileFormValues>) {
  return profileFormSchema.safeParse({ ...VALUES, ...changes });
}

function editProfile(stored: Partial<ChildProfile>, changes: Partial<ProfileFormValues>) {
  const profile = createSampleProfile(stored);
  return getProfileChanges(profile, { ...profileFormSchema.parse(profile), ...changes }, NOW);
}

describe('profileFormSchema', () => {
  test.each([
    ['surrounding spaces', '  Mia\u00A0', 'Mia'],
    ['a decomposed accent', 'Zoe\u0301', 'Zo\u00E9'],
    ['decomposed Hangul', '\u1109\u1165\u110B\u1172\u11AB', '서윤'],
    ['a pasted line break', 'Anna\n Lena', 'Anna Lena'],
    ['a direction override', '\u202EMia', 'Mia'],
  ])('normalizes a name with %s', (_, name, expectedName) => {
    expect(parseForm({ name }).data?.name).toBe(expectedName);
  });

  test.each(["D'Arcy", 'Anne-Marie', 'مريم', 'נועה', '{{name}}', '<b>', FAMILY_EMOJI.repeat(20)])(
    'keeps the name %s as typed',
    (name) => {
      expect(parseForm({ name }).data?.name).toBe(name);
    },
  );

  test.each(['', '   ', '\u200B', '\u200D', '\u3164'])('rejects the blank name %j', (name) => {
    expect(parseForm({ name }).error?.issues[0]?.message).toBe('nameRequired');
  });

  test('rejects a name of 21 characters', () => {
    expect(parseForm({ name: 'W'.repeat(21) }).error?.issues[0]?.message).toBe('nameTooLong');
  });

  test('rejects an empty language list', () => {
    expect(parseForm({ languages: [] }).error?.issues[0]?.message).toBe('languageRequired');
  });

  test('rejects 11 focus words', () => {
    const focusWordKeys = SELECTABLE_WORDS.slice(0, 11).map(({ key }) => key);
    expect(parseForm({ focusWordKeys }).success).toBe(false);
  });
});

test('preselects an avatar that no other child has', () => {
  expect(getEmptyFormValues([createSampleProfile({ avatarKey: 'fox' })]).avatarKey).toBe('panda');
});

test('starts a new profile in the first selected language', () => {
  const profile = buildProfile({ ...VALUES, languages: ['ko', 'de'] }, 'id', NOW);
  expect(profile.activeLanguage).toBe('ko');
});

describe('getProfileChanges', () => {
  test('keeps an active language that is still selected', () => {
    const changes = editProfile({ activeLanguage: 'es' }, { languages: ['fr', 'es'] });
    expect(changes.activeLanguage).toBe('es');
  });

  test('replaces an active language that was removed', () => {
    expect(editProfile({ activeLanguage: 'en' }, { languages: ['es'] }).activeLanguage).toBe('es');
  });

  test('adds a new language to Shuffle without restoring one that was taken out', () => {
    const changes = editProfile({ shuffleLanguages: ['es'] }, { languages: ['en', 'es', 'fr'] });
    expect(changes.shuffleLanguages).toEqual(['es', 'fr']);
  });

  test('refills Shuffle when its only language is removed', () => {
    const changes = editProfile({ shuffleLanguages: ['es'] }, { languages: ['en'] });
    expect(changes.shuffleLanguages).toEqual(['en']);
  });

  test.each([
    ['sets', { hasAgeIncreased: false }, { age: 4 }, true],
    ['keeps', { hasAgeIncreased: true }, { name: 'Mila' }, true],
    ['clears', { hasAgeIncreased: true }, { age: 2 }, false],
    ['clears', { hasAgeIncreased: false }, { age: 4, speechLevel: 'phrases' as const }, false],
  ])('%s hasAgeIncreased from %j after the edit %j', (_, stored, changes, expected) => {
    expect(editProfile(stored, changes).hasAgeIncreased).toBe(expected);
  });

  test('records when the speech level changed', () => {
    const changes = editProfile({}, { speechLevel: 'phrases' });
    expect(changes.levelReviewedAt).toBe('2027-01-13T10:00:00.000Z');
  });

  test('keeps levelReviewedAt when the speech level is unchanged', () => {
    expect(editProfile({}, { age: 4 }).levelReviewedAt).toBeNull();
  });
});
