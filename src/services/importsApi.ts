import {
  IMPORT_LIMITS,
  type CardImportResult,
  type IsbnImportInput,
  type IsbnImportResult,
  type ItemImportResult,
  type TableOptions,
} from '@lendcrate/domain';
import type {PickedFile} from '../platform/types';
import {ApiError} from '../utils/ApiError';
import {apiClient} from './apiClient';

export interface FileImportOptions extends TableOptions {
  encoding?: string;
  skipDuplicates?: boolean;
  confirmConflicts?: boolean;
}

interface ImportRequest {
  groupId: string;
  dryRun: boolean;
  signal?: AbortSignal;
}

export interface FileImportRequest extends ImportRequest {
  file: PickedFile;
  options: FileImportOptions;
}

export type TemplateResource = 'items' | 'cards';

/** The timeout covers the whole transfer: an export has no size limit, and an import can write 20 MB. */
const BULK_TIMEOUT_MS = 120_000;

async function postFile<Result>(
  url: string,
  {file, options, dryRun, signal}: FileImportRequest,
): Promise<Result> {
  // A client reads the server's refusal only after the whole upload, which could time out first.
  if (Number(file.sizeBytes) > IMPORT_LIMITS.fileBytes) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes ${file.sizeBytes} exceeds ${IMPORT_LIMITS.fileBytes}`,
    );
  }
  const fields = Object.fromEntries(
    Object.entries(options).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return apiClient.postMultipart(url, file, fields, {
    params: {dryRun},
    isReadOnly: dryRun,
    timeout: dryRun ? undefined : BULK_TIMEOUT_MS,
    signal,
  });
}

export function importItemFile(
  request: FileImportRequest,
): Promise<ItemImportResult> {
  return postFile(`/items/import?groupId=${request.groupId}`, request);
}

export function importCardFile(
  request: FileImportRequest,
): Promise<CardImportResult> {
  return postFile(`/groups/${request.groupId}/cards/import`, request);
}

export function importIsbns(
  {groupId, dryRun, signal}: ImportRequest,
  input: IsbnImportInput,
): Promise<IsbnImportResult> {
  return apiClient.post('/items/import/isbns', input, {
    params: {groupId, dryRun},
    isReadOnly: dryRun,
    signal,
  });
}

export function downloadItemExport(groupId: string): Promise<Blob> {
  return apiClient.get('/items/export', {
    params: {groupId},
    responseType: 'blob',
    timeout: BULK_TIMEOUT_MS,
  });
}

export function downloadTemplate(resource: TemplateResource): Promise<Blob> {
  return apiClient.get(`/${resource}/import/template`, {responseType: 'blob'});
}
