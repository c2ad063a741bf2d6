import {
  createFieldError,
  DomainError,
  parseInput,
  requireFound,
  supportTicketInputSchema,
  uploadInputSchema,
} from '@lendcrate/domain';
import {randomUUID} from 'node:crypto';

export function requireFileContent({file}) {
  if (!file) {
    throw createFieldError(
      'file',
      'required',
      'The multipart field file is missing',
    );
  }
  return file.buffer;
}

/** Accepts an absent url. */
export function requireOwnUpload(
  {store, caller: {actorId}},
  field,
  url,
  purpose,
) {
  if (url && !store.uploads.findOne({url, purpose, actorId})) {
    throw createFieldError(
      field,
      'invalid_upload',
      `${field} is not the caller's upload with purpose ${purpose}`,
    );
  }
}

async function convertToJpeg(content) {
  const {default: sharp} = await import('sharp');
  try {
    return await sharp(content).jpeg().toBuffer();
  } catch {
    throw new DomainError('invalid_image', 'file is not an image');
  }
}

export const publicUploadRoutes = {
  'GET /uploads/:id': ({store, params, response}) => {
    const {content} = requireFound(
      store.uploads.get(params.id),
      `uploadId ${params.id}`,
    );
    response.type('jpeg').send(content);
  },
};

export const uploadRoutes = {
  'POST /uploads': async context => {
    const {store, caller, body, response} = context;
    const {purpose} = parseInput(uploadInputSchema, body);
    const content = await convertToJpeg(requireFileContent(context));
    const id = randomUUID();
    const url = `${store.publicUrl}/uploads/${id}`;
    store.uploads.insert({id, url, purpose, content, actorId: caller.actorId});
    response.status(201);
    return {id, url};
  },

  'POST /support': context => {
    const {store, caller, body, response} = context;
    const ticket = parseInput(supportTicketInputSchema, body);
    requireOwnUpload(context, 'imageUrl', ticket.imageUrl, 'support');
    response.status(201);
    return {
      id: store.supportTickets.insert({...ticket, actorId: caller.actorId}).id,
    };
  },
};
