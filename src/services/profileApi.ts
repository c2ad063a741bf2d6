import type {Profile, ProfileUpdate} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchProfile(signal?: AbortSignal): Promise<Profile> {
  return apiClient.get('/me', {signal});
}

export function updateProfile(update: ProfileUpdate): Promise<Profile> {
  return apiClient.patch('/me', update);
}

export function deleteAccount(): Promise<void> {
  return apiClient.delete('/me');
}
