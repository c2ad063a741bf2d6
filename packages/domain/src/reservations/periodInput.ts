import {createFieldError} from '../common/errors';
import type {Period} from '../time/types';
import type {PeriodFields} from './requestSchemas';

type PeriodField = keyof PeriodFields;

const PERIOD_FIELDS: readonly PeriodField[] = [
  'startDate',
  'endDate',
  'date',
  'startTime',
  'endTime',
];

/** Returns the fields in names, and throws a 422 unless exactly those are set. */
export function requirePeriodFields<Name extends PeriodField>(
  fields: PeriodFields,
  names: readonly Name[],
): Record<Name, string> {
  for (const field of PERIOD_FIELDS) {
    const isExpected = names.some(name => name === field);
    if (isExpected && fields[field] === undefined) {
      throw createFieldError(field, 'required', `${field} is required`);
    }
    if (!isExpected && fields[field] !== undefined) {
      throw createFieldError(
        field,
        'invalid',
        `${field} is not allowed; expected ${names.join(', ')}`,
      );
    }
  }
  return Object.fromEntries(names.map(name => [name, fields[name]])) as Record<
    Name,
    string
  >;
}

/** Reads either a day period or an hourly one from a request's fields. */
export function parsePeriod(fields: PeriodFields): Period {
  return (fields.date ?? fields.startTime ?? fields.endTime)
    ? requirePeriodFields(fields, ['date', 'startTime', 'endTime'])
    : requirePeriodFields(fields, ['startDate', 'endDate']);
}
