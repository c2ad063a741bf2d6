import {requireSuccess} from '../../dev/apiClient';

/** Follows nextCursor to the last page and returns every row. */
export async function fetchAllRows(client, path, query = {}) {
  const {data, nextCursor} = await requireSuccess(
    client.get(`${path}?${new URLSearchParams(query)}`),
  );
  return nextCursor
    ? [
        ...data,
        ...(await fetchAllRows(client, path, {...query, cursor: nextCursor})),
      ]
    : data;
}
