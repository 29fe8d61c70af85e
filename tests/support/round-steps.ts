import { screen } from '@testing-library/react-native';

import type { Mode } from '@/content/enums';
import { createSampleProfile } from '@/dev/sample-data';
import type { Scene } from '@/dev/scripted-vision';
import type { StandInOptions, StandIns } from '@/dev/stand-ins/stand-ins';
import type { ChildProfile } from '@/services/storage/records';
import { advanceTime, pressControl, renderHome, waitUntil } from '@/tests/support/render-app';

/** Longer than the window in which a second tap counts as part of a double tap. */
export const TAP_INTERVAL_MS = 500;

type AdventureOptions = StandInOptions & { profile?: Partial<ChildProfile> };

export function isShown(testId: string) {
  return screen.queryByTestId(testId) !== null;
}

export function waitForControl(testId: string) {
  return waitUntil(() => isShown(testId));
}

/** Launches the app and presses the mode's tile. */
export async function openMode(mode: Mode, { profile, ...options }: AdventureOptions = {}) {
  const data = { profiles: [createSampleProfile(profile)], ...options.data };
  const standIns = await renderHome({ ...options, data });
  await pressControl(`tile-${mode}`);
  return standIns;
}

/** Opens the mode and passes the safety card, so that the first task is open. */
export async function startAdventure(mode: Mode, options: AdventureOptions = {}) {
  const standIns = await openMode(mode, options);
  await pressControl('continue-button');
  await waitForControl('spot-button');
  return standIns;
}

export async function spotScene(standIns: StandIns, scene: Scene) {
  await waitForControl('spot-button');
  standIns.setScene(scene);
  await pressControl('spot-button');
  await advanceTime(TAP_INTERVAL_MS);
}

/** Finds the scene, presses "We said it!" and waits for the cheer to end. */
export async function finishTask(standIns: StandIns, scene: Scene) {
  await spotScene(standIns, scene);
  await pressControl('said-button');
  await waitUntil(() => !isShown('word-card'));
}

/** Every line that Kiko has started to speak, oldest first. */
export function listSpokenLines({ audioOutput }: StandIns) {
  return audioOutput.utterances.flatMap(({ language, lines }) =>
    lines.map((line) => ({ ...line, language })),
  );
}

export function listSpokenTexts(standIns: StandIns) {
  return listSpokenLines(standIns).map(({ text }) => text);
}

/** The id of the first line of Kiko's newest utterance. */
export function getLastLineId({ audioOutput }: StandIns) {
  return audioOutput.utterances.at(-1).lines[0].id;
}
