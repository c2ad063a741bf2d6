import {
  MAX_UPLOAD_BYTES,
  uploadInputSchema,
  uploadSchema,
} from '@lendcrate/domain';
import * as z from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {processImage, STORED_IMAGE_TYPE} from './imageProcessing';
import type {ImageVariant} from './queries';
import {createUpload, getImageByToken} from './service';
import {SIGNATURE_WINDOW_MS} from './urls';

const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const PRIVATE_CACHE_CONTROL = `private, max-age=${SIGNATURE_WINDOW_MS / 1000}`;

function defineImageRoute(path: string, variant: ImageVariant): Route {
  return defineRoute({
    method: 'get',
    path,
    summary: `Download an upload's ${variant}`,
    permission: 'public',
    params: z.object({token: z.string()}),
    produces: STORED_IMAGE_TYPE,
    async handle({context, params, response}) {
      const {content, isPublic} = await getImageByToken(
        context,
        params.token,
        variant,
      );
      response
        .type(STORED_IMAGE_TYPE)
        .set(
          'Cache-Control',
          isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL,
        )
        .send(content);
    },
  });
}

export const uploadRoutes = [
  defineRoute({
    method: 'post',
    path: '/uploads',
    summary: 'Upload an image',
    permission: 'session',
    body: uploadInputSchema,
    maxFileBytes: MAX_UPLOAD_BYTES,
    rateLimit: 'uploads',
    response: uploadSchema,
    status: 201,
    prepare: ({file}) => processImage(file.buffer),
    handle: ({context, caller, body}, image) =>
      createUpload(context, caller, body.purpose, image),
  }),
  defineImageRoute('/uploads/:token', 'image'),
  defineImageRoute('/uploads/:token/thumbnail', 'thumbnail'),
];
