import { fireEvent, screen } from '@testing-library/react-native';

import type { Language } from '@/content/enums';
import { advanceTime, pressControl, waitUntil } from '@/tests/support/render-app';

export async function typeName(name: string) {
  await waitUntil(() => screen.queryByTestId('profile-name'));
  fireEvent.changeText(screen.getByTestId('profile-name'), name);
  await advanceTime();
}

export async function selectOption(selectTestId: string, value: string | number) {
  await pressControl(selectTestId);
  await pressControl(`${selectTestId}-${value}`);
}

/** From the welcome screen to the language step, as a 3-year-old at First words. */
export async function openLanguageStep(name = 'Mia') {
  await pressControl('onboarding-start');
  await typeName(name);
  await pressControl('onboarding-continue');
  await selectOption('profile-age', 3);
  await selectOption('profile-level', 'firstWords');
  await pressControl('onboarding-continue');
}

/** From the welcome screen to the step with "Create profile". */
export async function fillProfileForm(name = 'Mia', languages: Language[] = ['es', 'en']) {
  await openLanguageStep(name);
  for (const language of languages) await pressControl(`language-${language}`);
  await pressControl('onboarding-continue');
}

export async function completeOnboarding(name?: string, languages?: Language[]) {
  await fillProfileForm(name, languages);
  await pressControl('create-profile');
  await pressControl('allow-camera');
  await pressControl('allow-microphone');
}
