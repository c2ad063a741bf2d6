import {createFieldError, DomainError} from '@lendcrate/domain';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import multer from 'multer';
import type {Route} from './defineRoute';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_MULTIPART_FIELD_COUNT = 20;

function createParser({maxFileBytes, hasRawBody}: Route): RequestHandler {
  if (maxFileBytes) {
    return multer({
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxFileBytes,
        files: 1,
        fields: MAX_MULTIPART_FIELD_COUNT,
        fieldSize: MAX_BODY_BYTES,
      },
    }).single('file');
  }
  return hasRawBody
    ? express.raw({type: () => true, limit: MAX_BODY_BYTES})
    : express.json({limit: MAX_BODY_BYTES});
}

/** Every parser failure is caused by the request, so none of them is a 500. */
function convertParserError(
  route: Route,
  error: Error & {code?: string; status?: number},
): DomainError {
  if (error.code === 'LIMIT_FILE_SIZE' || error.status === 413) {
    const maxBytes = route.maxFileBytes ?? MAX_BODY_BYTES;
    return new DomainError(
      'payload_too_large',
      `The request body exceeds ${maxBytes} bytes`,
      {
        details: {maxBytes, maxMegabytes: Math.round(maxBytes / 1024 / 1024)},
      },
    );
  }
  return createFieldError(
    'body',
    'invalid',
    `The request body is unreadable: ${error.message}`,
  );
}

/** Returns a function that fills `request.body` and `request.file`. */
export function createBodyReader(
  route: Route,
): (request: Request, response: Response) => Promise<void> {
  const parseBody = createParser(route);
  return async (request, response) => {
    const error = await new Promise<unknown>(resolve =>
      parseBody(request, response, resolve),
    );
    if (error) {
      throw convertParserError(route, error as Error);
    }
    if (route.maxFileBytes && !request.file) {
      throw createFieldError(
        'file',
        'required',
        'The multipart field file is required',
      );
    }
  };
}
