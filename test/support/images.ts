import sharp from 'sharp';
import {buildFileForm, requireSuccess} from '../../dev/apiClient';

/** Returns a sharp pipeline for an image of one colour. */
export function createImage(width = 64, height = 48, background = '#1976d2') {
  return sharp({create: {width, height, channels: 4, background}});
}

export function requestUpload(client, content, purpose = 'item') {
  return client.post(
    '/uploads',
    buildFileForm('photo.png', content, {purpose}),
  );
}

/** Returns the upload's id and url. */
export async function uploadImage(client, purpose = 'item') {
  return requireSuccess(
    requestUpload(client, await createImage().png().toBuffer(), purpose),
  );
}
