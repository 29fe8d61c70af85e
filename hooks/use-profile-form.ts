import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pick } from 'remeda';
import { v4 as createUuid } from 'uuid';

import { useDatabase } from '@/contexts/database-context';
import {
  buildProfile,
  getEmptyFormValues,
  getProfileChanges,
  profileFormSchema,
  type ProfileFormValues,
} from '@/game/profile-form';
import type { ChildProfile } from '@/services/storage/records';

type ProfileForm = {
  form: UseFormReturn<ProfileFormValues>;
  hasSaveFailed: boolean;
  /** Validates and stores the form. Ignored while a save is running. */
  saveProfile(onSaved: () => void): Promise<void>;
};

/** Edits `profile`, or a new child without it. Saving twice updates the same child. */
export function useProfileForm(profile?: ChildProfile): ProfileForm {
  const database = useDatabase();
  const [childId] = useState(() => profile?.id ?? createUuid());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSaving = useRef(false);
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    mode: 'onChange',
    defaultValues: profile
      ? pick(profile, profileFormSchema.keyof().options)
      : getEmptyFormValues(database.getSnapshot().profiles),
  });

  function writeProfile(values: ProfileFormValues): Promise<void> {
    const storedProfile = database.getSnapshot().profiles.find(({ id }) => id === childId);
    return storedProfile
      ? database.updateProfile(childId, getProfileChanges(storedProfile, values, new Date()))
      : database.createProfile(buildProfile(values, childId, new Date()));
  }

  async function saveProfile(onSaved: () => void): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setHasSaveFailed(false);
    await form.handleSubmit((values) =>
      writeProfile(values).then(onSaved, () => setHasSaveFailed(true)),
    )();
    isSaving.current = false;
  }

  return { form, hasSaveFailed, saveProfile };
}
