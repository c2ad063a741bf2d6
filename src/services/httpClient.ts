import type {ErrorBody} from '@lendcrate/domain';
import axios, {AxiosError} from 'axios';
import {ApiError} from '../utils/ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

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

/** For responses without a JSON body, such as a proxy's error pages. */
const codesByStatus: Record<number, ErrorBody['code']> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  422: 'validation_failed',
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
