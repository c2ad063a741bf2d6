import {ApiError} from '../utils/ApiError';
import {getRefusalDetails} from '../utils/refusals';
import {useErrorText} from './useErrorText';
import {useFormatters} from './useFormatters';

/** Extends useErrorText with localised dates and the i18next context that a refusal's details select. */
export function useLoanErrorText(): (error: unknown) => string {
  const getErrorText = useErrorText();
  const {formatDate, formatTime} = useFormatters();

  return error => {
    const details = getRefusalDetails(error);
    if (!details || !(error instanceof ApiError)) {
      return getErrorText(error);
    }
    const {date, time, availableQty, maxDays} = details;
    const dateText = [date && formatDate(date), time && formatTime(time)]
      .filter(Boolean)
      .join(' ');
    const context =
      maxDays === 1 ? 'single' : availableQty ? 'partial' : undefined;
    return getErrorText(
      new ApiError(error.code, error.message, {
        details: {...details, date: dateText, context},
      }),
    );
  };
}
