import type {EmailCategory, EmailSettingInput} from '@lendcrate/domain';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {emailOptOuts} from './tables';

export async function selectOptOuts(
  db: Database,
  userId: string,
): Promise<EmailCategory[]> {
  const rows = await db
    .select()
    .from(emailOptOuts)
    .where(eq(emailOptOuts.userId, userId));
  return rows.map(row => row.category);
}

export async function saveEmailSetting(
  db: Database,
  userId: string,
  {category, isEnabled}: EmailSettingInput,
): Promise<void> {
  await (isEnabled
    ? db
        .delete(emailOptOuts)
        .where(
          and(
            eq(emailOptOuts.userId, userId),
            eq(emailOptOuts.category, category),
          ),
        )
    : db.insert(emailOptOuts).values({userId, category}).onConflictDoNothing());
}
