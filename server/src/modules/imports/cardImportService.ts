import {
  collectSkippedRows,
  planCardImport,
  type CardImportResult,
  type CardTable,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {issueCards} from '../cards/service';
import {lockMemberCapacity} from '../groups/membershipService';
import type {ImportTarget} from './planService';

export async function importCards(
  context: ServiceContext,
  {groupId, dryRun}: ImportTarget,
  table: CardTable,
): Promise<CardImportResult> {
  const {creates, rowErrors} = planCardImport(
    table,
    await lockMemberCapacity(context, groupId),
  );
  const result = {
    createdCount: creates.length,
    rowErrors,
    layout: table.layout,
    skippedRows: collectSkippedRows(table, rowErrors),
  };
  return dryRun
    ? {...result, cards: [], preview: {creates}}
    : {
        ...result,
        cards: await issueCards(
          context,
          groupId,
          creates.map(({name}) => name),
        ),
      };
}
