import type { Page } from 'playwright-core';

import { createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import { answerGate, openGate, pressControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const profile = createSampleProfile({
  focusWordKeys: ['ball', 'shoe', 'banana', 'teddy'],
  excludedWordKeys: ['couch'],
});
const options = { data: { profiles: [profile, ...createSampleProfiles(3).slice(1)] } };
const widestNameOptions = { data: { profiles: [createSampleProfile({ name: 'W'.repeat(20) })] } };

async function openProfiles(page: Page): Promise<void> {
  await openGate(page);
  await answerGate(page);
  await pressControl(page, 'tab-profiles');
}

/** Opens the editor, then presses each control. */
function reachEditorState(...testIds: string[]): Scenario['reachState'] {
  return async (page) => {
    await openProfiles(page);
    for (const testId of [`edit-profile-${profile.id}`, ...testIds]) {
      await pressControl(page, testId);
    }
  };
}

export const SCENARIOS: Scenario[] = [
  { name: 'profiles-list', isMainScreen: true, options, reachState: openProfiles },
  {
    name: 'profiles-twelve',
    options: { data: { profiles: createSampleProfiles(12) } },
    reachState: openProfiles,
  },
  { name: 'profiles-widest-name', options: widestNameOptions, reachState: openProfiles },
  {
    name: 'profiles-add-invalid',
    options,
    async reachState(page) {
      await openProfiles(page);
      await pressControl(page, 'add-child');
      await pressControl(page, 'save-profile');
    },
  },
  { name: 'profiles-editor', isMainScreen: true, options, reachState: reachEditorState() },
  {
    name: 'profiles-editor-words',
    options,
    reachState: reachEditorState('delete-profile', 'delete-dialog-cancel'),
  },
  { name: 'profiles-focus-words', options, reachState: reachEditorState('choose-focus-words') },
  {
    name: 'profiles-excluded-words',
    options,
    reachState: reachEditorState('choose-excluded-words', 'word-teddy'),
  },
  { name: 'profiles-discard', options, reachState: reachEditorState('language-fr', 'back') },
  {
    name: 'profiles-delete-widest-name',
    options: widestNameOptions,
    reachState: reachEditorState('delete-profile'),
  },
];
