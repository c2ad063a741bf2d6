import type * as z from 'zod';
import {DomainError, type FieldError, type FieldErrors} from './errors';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/**
 * Maps a zod issue to a field error code. A refinement names its own code
 * with `params: {code, ...details}`.
 */
export function classifyIssue(issue: Issue): Omit<FieldError, 'message'> {
  switch (issue.code) {
    case 'too_small': {
      const minimum = Number(issue.minimum);
      const isCollection =
        issue.origin === 'string' || issue.origin === 'array';
      return isCollection && minimum === 1
        ? {code: 'required'}
        : {code: 'too_small', details: {minimum}};
    }
    case 'too_big': {
      const codesByOrigin: Record<string, string> = {
        string: 'too_long',
        array: 'too_many',
      };
      return {
        code: codesByOrigin[issue.origin] ?? 'too_big',
        details: {maximum: Number(issue.maximum)},
      };
    }
    case 'invalid_format':
      return {code: issue.format === 'email' ? 'invalid_email' : 'invalid'};
    case 'invalid_type':
      return {
        code: ['int', 'number'].includes(issue.expected)
          ? 'invalid_integer'
          : 'invalid',
      };
    case 'custom': {
      const {code = 'invalid', ...details} = issue.params ?? {};
      return {code, details};
    }
    default:
      return {code: 'invalid'};
  }
}

const MAX_REPORTED_ISSUES = 50;

/** Keeps the first issue of each field. */
export function convertIssues(
  issues: readonly z.core.$ZodIssue[],
): FieldErrors {
  const fieldErrors = new Map<string, FieldError>();
  for (const issue of issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = issue.path.join('.') || 'body';
    if (!fieldErrors.has(field)) {
      fieldErrors.set(field, {...classifyIssue(issue), message: issue.message});
    }
  }
  return Object.fromEntries(fieldErrors);
}

/** Returns the parsed input, or throws a 422 with field errors. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = convertIssues(result.error.issues);
  throw new DomainError(
    'validation_failed',
    `Invalid fields: ${Object.keys(fieldErrors).join(', ')}`,
    {fieldErrors},
  );
}
