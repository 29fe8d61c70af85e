import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FactRow } from '@/components/onboarding/fact-row';
import { KikoQuestion } from '@/components/onboarding/kiko-question';
import {
  AgeField,
  AvatarField,
  LanguagesField,
  LEVEL_PICTURES,
  SpeechLevelField,
} from '@/components/profile/choice-fields';
import { NameField } from '@/components/profile/name-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { WindowShell } from '@/components/ui/window-shell';
import { THEME } from '@/constants/theme';
import { SPEECH_LEVELS } from '@/content/enums';
import { normalizeName, type ProfileFormValues } from '@/game/profile-form';

export const FORM_STEPS = ['name', 'level', 'languages', 'avatar'] as const;
type FormStepName = (typeof FORM_STEPS)[number];

const FIELDS_BY_STEP = {
  name: ['name'],
  level: ['age', 'speechLevel'],
  languages: ['languages'],
  avatar: ['avatarKey'],
} as const;
const POSE_BY_STEP = { name: 'wave', level: 'think', languages: 'listen', avatar: 'idle' } as const;

type Props = {
  step: FormStepName;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onBack(): void;
  /** Called only when this step's fields are valid. */
  onContinue(): void;
};

export function FormStep({
  step,
  isSaving,
  hasSaveFailed,
  onBack,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { getValues, trigger } = useFormContext<ProfileFormValues>();
  const name = step === 'name' ? '' : normalizeName(getValues('name'));
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  const isLastStep = stepNumber === FORM_STEPS.length;
  const isTallPhone = width < THEME.maxContentWidth && height > 780;

  async function continueIfValid(): Promise<void> {
    if (await trigger(FIELDS_BY_STEP[step])) onContinue();
  }

  return (
    <WindowShell
      title={t('onboarding.stepTitle', { step: stepNumber, stepCount: FORM_STEPS.length })}
      progress={stepNumber / FORM_STEPS.length}
      onBack={onBack}
      contentStyle={styles.content}
      testID={`onboarding-${step}`}
      footer={
        <>
          {isLastStep && hasSaveFailed && (
            <Notice kind="error" message={t('profiles.saveFailed')} />
          )}
          <Button
            label={t(isLastStep ? 'onboarding.createProfile' : 'common.continue')}
            isLoading={isSaving}
            onPress={continueIfValid}
            testID={isLastStep ? 'create-profile' : 'onboarding-continue'}
          />
        </>
      }
    >
      <KikoQuestion
        text={t(`onboarding.${step}.question`, { name })}
        pose={POSE_BY_STEP[step]}
        typedText={name}
      />
      {step === 'name' ? (
        <>
          <NameField onSubmit={continueIfValid} />
          <Card style={styles.note}>
            <FactRow picture="ui/shield" tone="mint" text={t('onboarding.name.hint')} />
          </Card>
        </>
      ) : (
        <AppText color={THEME.color.mutedText}>{t(`onboarding.${step}.hint`)}</AppText>
      )}
      {step === 'level' && (
        <>
          <AgeField />
          <SpeechLevelField />
          <Card style={styles.note}>
            {SPEECH_LEVELS.map((level) => (
              <FactRow
                key={level}
                picture={LEVEL_PICTURES[level]}
                tone="mint"
                title={t(`common.speechLevel.${level}`)}
                text={t(`profiles.levelExamples.${level}`)}
              />
            ))}
          </Card>
        </>
      )}
      {step === 'languages' && <LanguagesField />}
      {step === 'avatar' && <AvatarField columnCount={isTallPhone ? 3 : 4} />}
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  content: { gap: THEME.space.lg },
  note: { borderColor: THEME.color.skyTint },
});
