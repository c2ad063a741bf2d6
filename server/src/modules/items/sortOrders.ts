import {idSchema, isStorableText, type ItemSort} from '@lendcrate/domain';
import {asc, desc, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import * as z from 'zod';
import {itemGroups} from './tables';

interface SortOrder {
  /** The sort keys that precede the item id. */
  keyColumns: PgColumn[];
  isDescending: boolean;
  /** The sort's name, its keys and the item id. */
  cursorSchema: z.ZodType<[ItemSort, ...unknown[]]>;
}

const {createdAt, likeCount, completedLoanCount, sortName} = itemGroups;

const instantKeySchema = z.iso
  .datetime({offset: true})
  .transform(instant => new Date(instant));
export const countKeySchema = z.int32().min(0);
export const textKeySchema = z.string().refine(isStorableText);

export const sortOrders: Record<ItemSort, SortOrder> = {
  newest: {
    keyColumns: [createdAt],
    isDescending: true,
    cursorSchema: z.tuple([z.literal('newest'), instantKeySchema, idSchema]),
  },
  popular: {
    keyColumns: [likeCount, completedLoanCount],
    isDescending: true,
    cursorSchema: z.tuple([
      z.literal('popular'),
      countKeySchema,
      countKeySchema,
      idSchema,
    ]),
  },
  name: {
    keyColumns: [sortName],
    isDescending: false,
    cursorSchema: z.tuple([z.literal('name'), textKeySchema, idSchema]),
  },
};

export function listSortColumns(sort: ItemSort): PgColumn[] {
  return [...sortOrders[sort].keyColumns, itemGroups.itemId];
}

export function buildOrderSql(sort: ItemSort): SQL {
  const applyDirection = sortOrders[sort].isDescending ? desc : asc;
  return sql.join(listSortColumns(sort).map(applyDirection), sql`, `);
}

/** Matches the rows after cursorKeys, which has one value for each of listSortColumns(sort). */
export function buildCursorSql(sort: ItemSort, cursorKeys: unknown[]): SQL {
  const operator = sortOrders[sort].isDescending ? sql`<` : sql`>`;
  return sql`${listSortColumns(sort)} ${operator} ${cursorKeys}`;
}
