import { STORIES } from '@/content/adventures';
import type { StoryKey } from '@/content/enums';
import { createSampleProfile } from '@/dev/sample-data';
import { pressControl, setScene, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const OPTIONS = { data: { profiles: [createSampleProfile()] } };
/** Holds a scene, which otherwise ends with Kiko's utterance. */
const LINE_DURATION_MS = 2500;

/** The story's scene once its first object has been found. */
function createSceneScenario(storyKey: StoryKey): Scenario {
  return {
    name: `story-scene-${storyKey}`,
    options: { ...OPTIONS, audio: { lineDurationMs: LINE_DURATION_MS } },
    async reachState(page) {
      await pressControl(page, 'tile-stories');
      await pressControl(page, `story-card-${storyKey}`);
      await pressControl(page, 'continue-button');
      await setScene(page, { itemKey: STORIES[storyKey].stepKeys[0] });
      await pressControl(page, 'spot-button');
      await pressControl(page, 'said-button');
      await waitForControl(page, `story-scene-${storyKey}`);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'story-picker',
    isMainScreen: true,
    options: OPTIONS,
    async reachState(page) {
      await pressControl(page, 'tile-stories');
      await waitForControl(page, 'story-picker-screen');
    },
  },
  ...(['bath', 'bedtime', 'birthday'] as const).map(createSceneScenario),
];
