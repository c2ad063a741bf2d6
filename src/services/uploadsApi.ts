import type {Upload, UploadPurpose} from '@lendcrate/domain';
import type {PickedFile} from '../platform/types';
import {apiClient} from './apiClient';

export function uploadImage(
  file: PickedFile,
  purpose: UploadPurpose,
): Promise<Upload> {
  return apiClient.postMultipart('/uploads', file, {purpose});
}
