import type {Profile, ProfileUpdate} from '@lendcrate/domain';
import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {
  deleteAccount,
  fetchProfile,
  updateProfile,
} from '../services/profileApi';
import {saveProfile, signOut} from '../services/session';
import {useApiMutation, type ApiMutation} from './useApiMutation';

/** Keeps useSession().profile current when it is changed elsewhere. */
export function useProfileSync(): void {
  const {profile} = useSession();
  useQuery({
    queryKey: ['profile'],
    async queryFn({signal}) {
      await saveProfile(await fetchProfile(signal));
      return null;
    },
    enabled: profile !== null,
    meta: {persist: false},
  });
}

export function useUpdateProfile(): ApiMutation<Profile, ProfileUpdate> {
  return useApiMutation({mutationFn: updateProfile, onSuccess: saveProfile});
}

export function useDeleteAccount(): ApiMutation<void> {
  return useApiMutation({
    mutationFn: deleteAccount,
    onSuccess: () => signOut(),
  });
}
