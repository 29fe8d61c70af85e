import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import type { ParentStackParams } from '@/app/routes';
import { ProfileEditor } from '@/components/profile/profile-editor';
import { useDatabaseSnapshot } from '@/contexts/database-context';

type Props = NativeStackScreenProps<ParentStackParams, 'ProfileEditor'>;

export function ProfileEditorScreen({ navigation, route }: Props): ReactElement | null {
  const { childId, opensFocusWords } = route.params;
  const { profiles } = useDatabaseSnapshot();
  const profile = profiles.find(({ id }) => id === childId);
  const isDeleted = childId !== undefined && profile === undefined;
  // After the last profile is deleted, the root navigator returns to onboarding instead.
  const shouldGoBack = isDeleted && profiles.length > 0;

  useEffect(() => {
    if (shouldGoBack) navigation.goBack();
  }, [shouldGoBack, navigation]);

  return isDeleted ? null : <ProfileEditor profile={profile} opensFocusWords={opensFocusWords} />;
}
