import type {ErrorBody} from '@lendcrate/domain';
import axios, {AxiosError} from 'axios';
import {ApiError} from '../utils/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

function convertAxiosError(
  error: AxiosError<{error?: ErrorBody} | undefined>,
): ApiError {
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('request_cancelled', error.message);
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', error.message);
  }
  if (!error.response?.status) {
    return new ApiError('network_error', error.message);
  }
  const {status, data} = error.response;
  if (data?.error?.code) {
    return new ApiError(data.error.code, data.error.message, {
      ...data.error,
      status,
    });
  }
  return new ApiError(
    codesByStatus[status] ?? 'service_unavailable',
    error.message,
    {status},
  );
}

/**
 * For a proxy's error pages. Its 401, 403 and 404 say nothing about the session
 * or the resource, so they must not sign the user out or delete cached data.
 */
const codesByStatus: Record<number, ErrorBody['code']> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** The app's only axios instance. Resource services call it through apiClient. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
  // Arrays are sent as tag=a&tag=b.
  paramsSerializer: {indexes: null},
});

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (!axios.isAxiosError(error)) {
    throw error;
  }
  if (error.response?.data instanceof Blob) {
    // responseType 'blob' also applies to an error body, which need not be JSON.
    error.response.data = await new Response(error.response.data)
      .json()
      .catch(() => undefined);
  }
  throw convertAxiosError(error);
});
