export const UPLOAD_PURPOSES = ['item', 'message', 'support'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export const MAX_UPLOAD_MEGABYTES = 15;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_UPLOAD_MEGAPIXELS = 64;
export const MAX_MESSAGE_IMAGE_COUNT = 4;

/** imageUrl is an unsigned or a signed upload URL; one signature covers both sizes. */
export function getThumbnailUrl(imageUrl: string): string {
  return `${imageUrl}/thumbnail`;
}
