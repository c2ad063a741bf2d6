import {DomainError} from '@lendcrate/domain';

export function createWorkbookSizeError(reason: string): DomainError {
  return new DomainError(
    'workbook_too_large',
    `The workbook is too large: ${reason}`,
  );
}

export function createUnreadableWorkbookError(cause: unknown): DomainError {
  return new DomainError(
    'unreadable_workbook',
    `The file is not a readable .xlsx workbook: ${(cause as Error).message.slice(0, 200)}`,
  );
}
