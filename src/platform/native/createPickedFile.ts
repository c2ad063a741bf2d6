import type {PickedFile} from '../types';

interface LocalFile {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

export function createPickedFile(file: LocalFile): PickedFile {
  const name = file.name ?? 'file';
  // Android fails the request when a file part has no type.
  const type = file.type ?? 'application/octet-stream';
  return {
    name,
    mimeType: type,
    sizeBytes: file.size ?? null,
    appendToFormData: (formData, fieldName) =>
      formData.append(fieldName, {uri: file.uri, name, type}),
  };
}
