import {DomainError} from '../common/errors';
import type {ErrorCode} from '../common/errorStatuses';
import type {RefusalDetails} from './responseSchemas';
import type {LendableItem} from './types';

type RefusalOptions = Omit<RefusalDetails, 'itemId' | 'itemName'> & {
  /** The request field at fault. */
  field?: string;
};

/** Creates an error that names item, so a multi-item request can show which one failed. */
export function createRefusal(
  item: Pick<LendableItem, 'id' | 'name'>,
  code: ErrorCode,
  reason: string,
  {field, ...values}: RefusalOptions = {},
): DomainError {
  const message = `${reason} for itemId ${item.id}`;
  const details: RefusalDetails = {
    itemId: item.id,
    itemName: item.name,
    ...values,
  };
  return new DomainError(code, message, {
    details,
    fieldErrors: field ? {[field]: {code, message, details}} : undefined,
  });
}
