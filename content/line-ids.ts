import type { Mode, SpeechLevel, StoryKey } from '@/content/enums';

export const SHARED_LINE_NAMES = [
  'safetyIntro',
  'homeGreeting',
  'yourTurn',
  'heardYou',
  'moveCloser',
  'tooDark',
  'holdStill',
  'tryAgain',
  'forGrownUps',
  'hint',
  'nextTask',
  'whatElse',
  'findMore',
  'soMany',
  'countWithMe',
  'iSeeYou',
  'showFace',
  'mysteryIntro',
  'mysterySolved',
  'cameraNeeded',
  'modelFailed',
  'askGrownUp',
  'leaveConfirm',
  'rewardIntro',
  'pickStory',
  'stickerBookIntro',
  'stickerMissing',
  'whoIsPlaying',
] as const;

export const WORD_LINE_NAMES = [
  'word',
  'name',
  'again',
  'prompt.firstWords',
  'prompt.phrases',
  'prompt.sentences',
  'phrase',
  'sentence',
] as const;
export type WordLineName = (typeof WORD_LINE_NAMES)[number];

export type LineId =
  | `shared.${(typeof SHARED_LINE_NAMES)[number]}`
  | `cheer.${number}`
  | `mode.${Mode}`
  | `explore.prompt.${SpeechLevel}`
  | `word.${string}.${WordLineName}`
  | `count.${string}.${number}.${'prompt' | 'total'}`
  | `count.showJust.${number}`
  | `letter.${string}.prompt`
  | `clue.${string}.${SpeechLevel}`
  | `story.${StoryKey}.${'title' | 'opening' | 'ending'}`
  | `story.${StoryKey}.step.${number}`;
