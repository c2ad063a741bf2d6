import type {Page} from '@lendcrate/domain';
import {apiClient, type RequestOptions} from './apiClient';

const MAX_PAGE_SIZE = 100;

/** Reads a whole list. For short lists only; long ones use usePagedQuery. */
export async function fetchAllPages<Row>(
  url: string,
  options: RequestOptions = {},
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await apiClient.get(url, {
      ...options,
      params: {...options.params, cursor, limit: MAX_PAGE_SIZE},
    });
    rows.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
