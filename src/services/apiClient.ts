import {onlineManager} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import type {PickedFile} from '../platform/types';
import {hasErrorCode} from '../utils/ApiError';
import {buildAuthorizationHeader} from './authApi';
import {checkConnectivity} from './connectivity';
import {httpClient} from './httpClient';
import {sendIdempotently} from './idempotencyKeys';
import {requireSession, type Session} from './sessionStore';
import {renewTokens} from './tokenRefresh';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'params' | 'responseType' | 'timeout'
> {
  signal?: AbortSignal;
}

interface PostOptions extends RequestOptions {
  /** Omits the Idempotency-Key, for a POST that writes nothing. */
  isReadOnly?: boolean;
}

async function sendInSession<Result>(
  session: Session,
  config: AxiosRequestConfig & RequestOptions,
): Promise<Result> {
  // React Native has no AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const signals = [session.controller.signal, config.signal];
  signals.forEach(signal =>
    signal?.aborted
      ? abortRequest()
      : signal?.addEventListener('abort', abortRequest),
  );
  try {
    const response = await httpClient.request<Result>({
      ...config,
      signal: controller.signal,
      headers: {...config.headers, ...buildAuthorizationHeader(session.tokens)},
    });
    onlineManager.setOnline(true);
    return response.data;
  } finally {
    signals.forEach(signal =>
      signal?.removeEventListener('abort', abortRequest),
    );
  }
}

async function sendRequest<Result>(
  config: AxiosRequestConfig & RequestOptions,
): Promise<Result> {
  const session = requireSession();
  try {
    return await sendInSession<Result>(session, config).catch(
      async (error: unknown) => {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        return sendInSession<Result>(await renewTokens(session), config);
      },
    );
  } catch (error) {
    if (
      hasErrorCode(error, 'network_error', 'timeout', 'service_unavailable')
    ) {
      checkConnectivity();
    }
    throw error;
  }
}

/** content identifies the request: equal content is a retry while the outcome is unknown. */
function sendPost<Result>(
  {isReadOnly, ...config}: AxiosRequestConfig & PostOptions,
  content: unknown,
): Promise<Result> {
  if (isReadOnly) {
    return sendRequest({...config, method: 'POST'});
  }
  return sendIdempotently(
    JSON.stringify([config.url, config.params, content]),
    key =>
      sendRequest({
        ...config,
        method: 'POST',
        headers: {...config.headers, 'Idempotency-Key': key},
      }),
  );
}

const fileIds = new WeakMap<PickedFile, number>();
let lastFileId = 0;

/** Name and size do not identify a file: an edited copy can have the same ones. */
function getFileId(file: PickedFile): number {
  const fileId = fileIds.get(file) ?? ++lastFileId;
  fileIds.set(file, fileId);
  return fileId;
}

/** Authenticated calls. Each resolves to the response body or rejects with an ApiError. */
export const apiClient = {
  get<Result>(url: string, options?: RequestOptions): Promise<Result> {
    return sendRequest({...options, method: 'GET', url});
  },

  post<Result = void>(
    url: string,
    data: object = {},
    options?: PostOptions,
  ): Promise<Result> {
    return sendPost({...options, url, data}, data);
  },

  /** Sends file as the part `file`, after the fields that are defined. */
  postMultipart<Result>(
    url: string,
    file: PickedFile,
    fields: Record<string, string | undefined> = {},
    options?: PostOptions,
  ): Promise<Result> {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) {
        data.append(name, value);
      }
    }
    file.appendToFormData(data, 'file');
    return sendPost({...options, url, data}, [getFileId(file), fields]);
  },

  put<Result = void>(
    url: string,
    data: object = {},
    options?: RequestOptions,
  ): Promise<Result> {
    return sendRequest({...options, method: 'PUT', url, data});
  },

  patch<Result>(
    url: string,
    data: object,
    options?: RequestOptions,
  ): Promise<Result> {
    return sendRequest({...options, method: 'PATCH', url, data});
  },

  delete<Result = void>(
    url: string,
    options?: RequestOptions,
  ): Promise<Result> {
    return sendRequest({...options, method: 'DELETE', url});
  },
};
