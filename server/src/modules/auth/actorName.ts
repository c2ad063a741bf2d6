import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** The name of the user, or the label of the card, that actorId identifies. Empty for a deleted account. */
export function buildActorNameSql(actorId: SQLWrapper): SQL<string> {
  // Drizzle drops the table name from a top-level column in a single-table
  // select; nesting it keeps the reference qualified inside the subqueries.
  const qualifiedId = sql`${actorId}`;
  return sql<string>`coalesce(
    (select actor_user.display_name from users actor_user where actor_user.id = ${qualifiedId}),
    (select actor_card.card_label from memberships actor_card where actor_card.id = ${qualifiedId})
  )`;
}
