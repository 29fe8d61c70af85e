import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { doNothing } from 'remeda';

import type { RootScreenProps } from '@/app/routes';
import { FORM_STEPS, FormStep } from '@/components/onboarding/form-step';
import { PermissionStep } from '@/components/onboarding/permission-step';
import { WelcomeStep } from '@/components/onboarding/welcome-step';
import { useEntitlement } from '@/contexts/entitlement-context';
import { useServices } from '@/contexts/services-context';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useSaveSettings } from '@/hooks/use-save-settings';
import type { Permission } from '@/services/types';

const STEPS = ['welcome', ...FORM_STEPS, 'camera', 'microphone', 'finished'] as const;

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { camera, microphoneMeter } = useServices();
  const saveSettings = useSaveSettings();
  const { status: entitlementStatus } = useEntitlement();
  const { form, hasSaveFailed, saveProfile } = useProfileForm();
  const [stepIndex, setStepIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const step = STEPS[stepIndex] ?? 'finished';

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  useEffect(() => {
    if (step !== 'finished' || entitlementStatus === 'checking') return;
    const paywallRoute = { name: 'Parent', params: { destination: 'paywall' } } as const;
    navigation.reset({
      routes:
        entitlementStatus === 'entitled' ? [{ name: 'Home' }] : [{ name: 'Home' }, paywallRoute],
    });
  }, [step, entitlementStatus, navigation]);

  const goBack = (): void => setStepIndex(stepIndex - 1);
  const goForward = (): void => setStepIndex(stepIndex + 1);

  /** Continues after any answer: Home and Adventure handle a missing permission. */
  async function requestPermission(permission: Permission): Promise<void> {
    setIsRequesting(true);
    await permission.requestPermission().catch(doNothing());
    setIsRequesting(false);
    goForward();
  }

  function skipMicrophone(): void {
    void saveSettings({ voiceWaitOn: false });
    goForward();
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep onStart={goForward} />;
    case 'camera':
      return (
        <PermissionStep
          key="camera"
          permission="camera"
          isLoading={isRequesting}
          onBack={goBack}
          onContinue={() => requestPermission(camera)}
        />
      );
    case 'microphone':
    case 'finished':
      return (
        <PermissionStep
          key="microphone"
          permission="microphone"
          isLoading={isRequesting || step === 'finished'}
          onBack={goBack}
          onContinue={() => requestPermission(microphoneMeter)}
          onSkip={skipMicrophone}
        />
      );
    default:
      return (
        <FormProvider {...form}>
          <FormStep
            key={step}
            step={step}
            isSaving={form.formState.isSubmitting}
            hasSaveFailed={hasSaveFailed}
            onBack={goBack}
            onContinue={step === 'avatar' ? () => saveProfile(goForward) : goForward}
          />
        </FormProvider>
      );
  }
}
