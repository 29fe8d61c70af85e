import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Language, Mode, StoryKey } from '@/content/enums';

export type AdventureParams = {
  mode: Mode;
  /** Required for the `stories` mode. */
  storyKey?: StoryKey;
  /** A round of the child's focus words only. */
  isFocusPractice?: boolean;
};

export type RewardSticker = { vocabKey: string; language: Language; saidAloud: boolean };

/** What opens once the parent gate has been passed. */
export type ParentDestination = 'dashboard' | 'profiles' | 'paywall' | 'systemSettings';

export type RootStackParams = {
  Onboarding: undefined;
  Home: undefined;
  StoryPicker: undefined;
  Adventure: AdventureParams;
  Reward: { adventure: AdventureParams; stickers: RewardSticker[] };
  StickerBook: undefined;
  /** The gate and everything behind it. Leaving this route closes the gate. */
  Parent: { destination: ParentDestination };
};

export type RootScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

export type ParentTabParams = { Dashboard: undefined; Profiles: undefined; Settings: undefined };

export type LegalDocument = 'privacy' | 'terms' | 'credits';

/** Mounted inside the `Parent` route, and only once the gate is open. */
export type ParentStackParams = {
  Tabs: NavigatorScreenParams<ParentTabParams>;
  /** Without `childId`, the editor adds a child. */
  ProfileEditor: { childId?: string; opensFocusWords?: boolean };
  Paywall: undefined;
  Legal: { document: LegalDocument };
};
