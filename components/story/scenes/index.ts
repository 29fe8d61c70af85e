import { BATH_SCENE } from '@/components/story/scenes/bath';
import { BEDTIME_SCENE } from '@/components/story/scenes/bedtime';
import { BIRTHDAY_SCENE } from '@/components/story/scenes/birthday';
import { PICNIC_SCENE } from '@/components/story/scenes/picnic';
import type { SceneDefinition } from '@/components/story/stage';
import type { StoryKey } from '@/content/enums';

export const SCENES: Record<StoryKey, SceneDefinition> = {
  picnic: PICNIC_SCENE,
  bath: BATH_SCENE,
  bedtime: BEDTIME_SCENE,
  birthday: BIRTHDAY_SCENE,
};
