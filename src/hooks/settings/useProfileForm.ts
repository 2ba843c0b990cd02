import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createProfileFormSchema,
  type ProfileFields,
  type ProfileFormValues,
} from '@/domain/profile/profileForm';
import { useAction, type Action } from '../useAction';
import { useNow } from '../useDeviceState';
import { useServices } from '../useServices';
import { useProfile } from '../useSettings';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFields>;

export function useProfileForm(): ProfileForm {
  const profile = useProfile();
  const { regionUnits } = useServices().adapters.system;
  return useForm({
    resolver: zodResolver(createProfileFormSchema(useNow())),
    defaultValues: {
      birthYear: String(profile?.birthYear ?? ''),
      maxHr: String(profile?.maxHr ?? ''),
      sex: profile?.sex ?? null,
      units: profile?.units ?? regionUnits,
    },
  });
}

/** Creates the profile, which completes onboarding, or updates it. */
export function useSaveProfile(): Action<ProfileFields> {
  const { settings } = useServices();
  const profile = useProfile();
  return useAction(profile ? settings.updateProfile : settings.createProfile, "Couldn't save your profile.");
}
