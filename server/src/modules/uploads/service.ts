import {randomUUID} from 'node:crypto';
import {
  createFieldError,
  DAY_MS,
  DomainError,
  type Upload,
  type UploadPurpose,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import type {ProcessedImage} from './imageProcessing';
import * as queries from './queries';
import {
  buildPhotoUrl,
  buildSignedUrl,
  parseUploadId,
  parseUploadToken,
} from './urls';

export {STORED_IMAGE_TYPE} from './imageProcessing';
export {buildPhotoUrl, buildSignedUrl, buildThumbnailUrl} from './urls';

const UNREFERENCED_RETENTION_MS = DAY_MS;
const DELETION_BATCH_SIZE = 200;

interface ReferenceOptions {
  purpose: UploadPurpose;
  /** The request field that a 422 names. */
  field: string;
}

function isPublicPurpose(purpose: UploadPurpose): boolean {
  return purpose === 'item';
}

export async function createUpload(
  context: ServiceContext,
  caller: Caller,
  purpose: UploadPurpose,
  image: ProcessedImage,
): Promise<Upload> {
  const id = randomUUID();
  await queries.insertUpload(context.db, {
    id,
    authorId: caller.actorId,
    purpose,
    ...image,
    releasedAt: context.clock.now(),
  });
  return {
    id,
    url: isPublicPurpose(purpose)
      ? buildPhotoUrl(context.config, id)
      : buildSignedUrl(context, id),
  };
}

/** Throws 404 for a private image unless token is signed. */
export async function getImageByToken(
  context: ServiceContext,
  token: string,
  variant: queries.ImageVariant,
): Promise<{content: Buffer; isPublic: boolean}> {
  const access = parseUploadToken(context, token);
  const image =
    access && (await queries.selectImage(context.db, access.uploadId, variant));
  if (!image || !(access.isSigned || isPublicPurpose(image.purpose))) {
    throw new DomainError(
      'not_found',
      'token names no image, or its signature is missing, wrong or expired',
    );
  }
  return {content: image.content, isPublic: isPublicPurpose(image.purpose)};
}

/** Reads the full-size JPEG without an access check. */
export async function findImageContent(
  {db}: ServiceContext,
  uploadId: string,
): Promise<Buffer | undefined> {
  return (await queries.selectImage(db, uploadId, 'image'))?.content;
}

/** Keeps the upload at url until it is released. Throws 422 unless context.actorId uploaded it for purpose. */
async function referenceUpload(
  {db, actorId}: ServiceContext,
  url: string,
  {purpose, field}: ReferenceOptions,
): Promise<string> {
  const id = parseUploadId(url);
  if (
    id &&
    actorId &&
    (await queries.incrementReferenceCount(db, {
      id,
      authorId: actorId,
      purpose,
    }))
  ) {
    return id;
  }
  throw createFieldError(
    field,
    'invalid_upload',
    `${field} must name an upload of actorId ${actorId} with purpose ${purpose}`,
  );
}

/** Returns the ids to store, in the order of urls. */
export async function referenceUploads(
  context: ServiceContext,
  {urls, ...options}: ReferenceOptions & {urls: readonly string[]},
): Promise<string[]> {
  const ids: string[] = [];
  for (const url of urls) {
    ids.push(await referenceUpload(context, url, options));
  }
  return ids;
}

/** Call when a record stops storing ids. */
export async function releaseUploads(
  {db, clock}: ServiceContext,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    await queries.decrementReferenceCounts(db, ids, clock.now());
  }
}

/** Returns the id to store in place of currentId. The URL of currentId itself is accepted from any editor. */
export async function replaceUpload(
  context: ServiceContext,
  {
    currentId,
    url,
    ...options
  }: ReferenceOptions & {currentId: string | null; url: string | null},
): Promise<string | null> {
  if (currentId && url && parseUploadId(url) === currentId) {
    return currentId;
  }
  await releaseUploads(context, currentId ? [currentId] : []);
  return url === null ? null : referenceUpload(context, url, options);
}

export async function deleteUnreferencedUploads({
  db,
  clock,
}: ServiceContext): Promise<void> {
  const releasedBefore = new Date(
    clock.now().getTime() - UNREFERENCED_RETENTION_MS,
  );
  let deletedCount: number;
  do {
    deletedCount = await queries.deleteUnreferencedRows(
      db,
      releasedBefore,
      DELETION_BATCH_SIZE,
    );
  } while (deletedCount >= DELETION_BATCH_SIZE);
}
