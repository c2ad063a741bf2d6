import type {Quote, QuoteInput} from '@lendcrate/domain';
import {skipToken, useQuery} from '@tanstack/react-query';
import {fetchQuote} from '../services/reservationsApi';
import {ApiError, isRetryableError} from '../utils/ApiError';
import {uncachedQueryOptions} from './useReservations';

export interface LiveQuote<Result> {
  data: Result | undefined;
  /** The refusal, or the failure to get an answer. */
  error: Error | null;
  /** Submitting the same input would be refused too. */
  isRefused: boolean;
  isPending: boolean;
  refetch: () => void;
}

/** Quotes input whenever it changes; disabled while it is null. */
export function useLiveQuote<Input, Result>(
  input: Input | null,
  fetchResult: (input: Input, signal: AbortSignal) => Promise<Result>,
): LiveQuote<Result> {
  // A refusal is stored as data, because React Query clears error during a refetch.
  async function fetchOutcome(
    request: Input,
    signal: AbortSignal,
  ): Promise<{result?: Result; refusal?: ApiError}> {
    try {
      return {result: await fetchResult(request, signal)};
    } catch (error) {
      if (
        error instanceof ApiError &&
        !isRetryableError(error) &&
        error.code !== 'rate_limited'
      ) {
        return {refusal: error};
      }
      throw error;
    }
  }

  const {
    data,
    error: requestError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['reservations', 'quote', input],
    queryFn: input ? ({signal}) => fetchOutcome(input, signal) : skipToken,
    ...uncachedQueryOptions,
  });
  return {
    data: data?.result,
    error: requestError ?? data?.refusal ?? null,
    isRefused: data?.refusal !== undefined,
    isPending,
    refetch,
  };
}

export function useQuote(input: QuoteInput | null): LiveQuote<Quote> {
  return useLiveQuote(input, fetchQuote);
}
