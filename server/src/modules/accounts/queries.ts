import {eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {users, type UserRow} from '../auth/tables';

export async function selectUserByEmail(
  db: Database,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.authSubject, email));
  return user;
}

export async function lockUserRow(
  db: Database,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return user;
}

export async function insertUser(db: Database, user: UserRow): Promise<void> {
  await db.insert(users).values(user);
}

export async function updateUser(
  db: Database,
  userId: string,
  values: Partial<UserRow>,
): Promise<void> {
  await db.update(users).set(values).where(eq(users.id, userId));
}
