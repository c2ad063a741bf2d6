import type {CardSheetRequest, LabelSheetRequest} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export interface SheetRequests {
  label: LabelSheetRequest;
  card: CardSheetRequest;
}

export function downloadSheet<Kind extends keyof SheetRequests>(
  groupId: string,
  kind: Kind,
  request: SheetRequests[Kind],
): Promise<Blob> {
  return apiClient.post(`/groups/${groupId}/${kind}-sheets`, request, {
    responseType: 'blob',
    isReadOnly: true,
  });
}
