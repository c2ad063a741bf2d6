import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {revokeActorSessions} from '../auth/sessionService';
import {leaveAllGroups} from '../groups/membershipService';
import {updateUser} from './queries';

/** Anonymises the account. Loan and payment records keep its id. */
export async function deleteAccount(
  context: ServiceContext,
  userId: string,
): Promise<void> {
  // Changing the unique authSubject locks the row FOR UPDATE, which waits for
  // every transaction that is inserting a reference to this user.
  await updateUser(context.db, userId, {authSubject: null, displayName: ''});
  await publishEvent(context, 'accountDeleting', {userId});
  await leaveAllGroups(context, userId);
  await revokeActorSessions(context, [userId]);
}
