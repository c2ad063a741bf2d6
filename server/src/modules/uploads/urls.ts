import {getThumbnailUrl, MINUTE_MS} from '@lendcrate/domain';
import type {Config} from '../../core/config';
import type {ServiceContext} from '../../core/context';

// An image's URL is /uploads/<token>. The token is the upload id, or <id>.<expiresAtMs>.<signature>.
const TOKEN_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\.(\d{1,15})\.([\w-]+))?$/;
const SIGNATURE_PURPOSE = 'upload';

/** A signed URL is constant within one window, so clients can cache its image, and expires when the next window ends. */
export const SIGNATURE_WINDOW_MS = 15 * MINUTE_MS;

type UrlConfig = Pick<Config, 'publicUrl'>;

function buildUploadUrl({publicUrl}: UrlConfig, token: string): string {
  return `${publicUrl}/uploads/${token}`;
}

/** The permanent URL of an item photo. The random id makes it unguessable. */
export function buildPhotoUrl(config: UrlConfig, uploadId: string): string;
export function buildPhotoUrl(
  config: UrlConfig,
  uploadId: string | null,
): string | null;
export function buildPhotoUrl(
  config: UrlConfig,
  uploadId: string | null,
): string | null {
  return uploadId && buildUploadUrl(config, uploadId);
}

export function buildThumbnailUrl(
  config: UrlConfig,
  uploadId: string | null,
): string | null {
  return uploadId && getThumbnailUrl(buildUploadUrl(config, uploadId));
}

/** The short-lived URL of a message or support image. */
export function buildSignedUrl(
  {config, clock, secrets}: ServiceContext,
  uploadId: string,
): string {
  const windowIndex = Math.floor(clock.now().getTime() / SIGNATURE_WINDOW_MS);
  const payload = `${uploadId}.${(windowIndex + 2) * SIGNATURE_WINDOW_MS}`;
  return buildUploadUrl(
    config,
    `${payload}.${secrets.signText(SIGNATURE_PURPOSE, payload)}`,
  );
}

/** isSigned is true only for a correct signature that has not expired. */
export function parseUploadToken(
  {clock, secrets}: ServiceContext,
  token: string,
): {uploadId: string; isSigned: boolean} | null {
  const match = TOKEN_PATTERN.exec(token);
  if (!match) {
    return null;
  }
  const [, uploadId = '', expiresAtMs, signature = ''] = match;
  const isSigned =
    Number(expiresAtMs) > clock.now().getTime() &&
    secrets.verifySignature(
      SIGNATURE_PURPOSE,
      `${uploadId}.${expiresAtMs}`,
      signature,
    );
  return {uploadId, isSigned};
}

/** Ignores the origin and the signature, so a URL in an open form outlives both PUBLIC_URL and its expiry. */
export function parseUploadId(url: string): string | null {
  return TOKEN_PATTERN.exec(url.split('/uploads/').at(-1) ?? '')?.[1] ?? null;
}
