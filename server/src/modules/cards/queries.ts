import {and, eq, inArray, not} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {memberships, type MembershipRow} from '../groups/tables';

export type CardValues = Partial<
  Pick<MembershipRow, 'cardLabel' | 'cardTokenHash' | 'encryptedCardToken'>
>;

const isActiveCard = and(
  eq(memberships.role, 'card'),
  not(memberships.revoked),
);

export function selectCards(
  db: Database,
  {
    groupId,
    ids,
  }: {groupId: string; ids?: string[]} | {groupId?: undefined; ids: string[]},
): Promise<MembershipRow[]> {
  return db
    .select()
    .from(memberships)
    .where(
      and(
        isActiveCard,
        groupId === undefined ? undefined : eq(memberships.groupId, groupId),
        ids && inArray(memberships.id, ids),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id);
}

/** The lock orders a sign-in against a concurrent replacement or revocation. */
export async function lockCardByTokenHash(
  db: Database,
  cardTokenHash: string,
): Promise<MembershipRow | undefined> {
  const [card] = await db
    .select()
    .from(memberships)
    .where(and(isActiveCard, eq(memberships.cardTokenHash, cardTokenHash)))
    .for('share');
  return card;
}

export async function updateCardRow(
  db: Database,
  id: string,
  values: CardValues,
): Promise<MembershipRow | undefined> {
  const [card] = await db
    .update(memberships)
    .set(values)
    .where(and(isActiveCard, eq(memberships.id, id)))
    .returning();
  return card;
}
