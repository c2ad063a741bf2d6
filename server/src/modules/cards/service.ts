import {
  buildCardUrl,
  DomainError,
  requireFound,
  TOKEN_CODE_LENGTH,
  type Card,
  type CardInput,
  type TokenPair,
} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {generateCode, hashToken} from '../../core/secrets';
import {createSession, revokeActorSessions} from '../auth/sessionService';
import {addMemberships, lockMemberCapacity} from '../groups/membershipService';
import type {MembershipRow} from '../groups/tables';
import * as queries from './queries';

function generateTokenValues({secrets}: ServiceContext): queries.CardValues {
  const cardToken = generateCode(TOKEN_CODE_LENGTH);
  return {
    cardTokenHash: hashToken(cardToken),
    encryptedCardToken: secrets.encryptText(cardToken),
  };
}

function convertCardRow(
  {secrets, config}: ServiceContext,
  {id, cardLabel, encryptedCardToken}: MembershipRow,
): Card {
  if (cardLabel === null || encryptedCardToken === null) {
    throw new Error(`membershipId ${id} lacks cardLabel or encryptedCardToken`);
  }
  const cardToken = secrets.decryptText(encryptedCardToken);
  return {
    id,
    cardLabel,
    cardToken,
    url: buildCardUrl(config.publicUrl, cardToken),
  };
}

async function addCards(
  context: ServiceContext,
  groupId: string,
  cardLabels: string[],
): Promise<Card[]> {
  const rows = await addMemberships(
    context,
    groupId,
    cardLabels.map(cardLabel => ({
      role: 'card',
      cardLabel,
      ...generateTokenValues(context),
    })),
  );
  return rows.map(row => convertCardRow(context, row));
}

export async function issueCard(
  context: ServiceContext,
  groupId: string,
  {cardLabel}: CardInput,
): Promise<Card> {
  const [card] = await addCards(context, groupId, [cardLabel]);
  return requireFound(card, `groupId ${groupId}`);
}

/** Issues, in order, the leading cardLabels that fit the member limit. */
export async function issueCards(
  context: ServiceContext,
  groupId: string,
  cardLabels: string[],
): Promise<Card[]> {
  const capacity = await lockMemberCapacity(context, groupId);
  return addCards(context, groupId, cardLabels.slice(0, capacity));
}

/** Returns the group's active cards in order of issue, limited to ids when given. */
export async function listCards(
  context: ServiceContext,
  groupId: string,
  ids?: string[],
): Promise<Card[]> {
  const rows = await queries.selectCards(context.db, {groupId, ids});
  return rows.map(row => convertCardRow(context, row));
}

async function requireManagedCard(
  {db}: ServiceContext,
  caller: Caller,
  id: string,
): Promise<MembershipRow> {
  const [row] = await queries.selectCards(db, {ids: [id]});
  const membership = requireFound(row, `card membershipId ${id}`);
  requireGroupPermission(caller, membership.groupId, 'manageMembers');
  return membership;
}

export async function getCard(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Card> {
  return convertCardRow(context, await requireManagedCard(context, caller, id));
}

async function updateCard(
  context: ServiceContext,
  id: string,
  action: 'card_renamed' | 'card_replaced',
  values: queries.CardValues,
): Promise<Card> {
  const membership = requireFound(
    await queries.updateCardRow(context.db, id, values),
    `card membershipId ${id}`,
  );
  await publishEvent(context, 'membershipChanged', {action, membership});
  return convertCardRow(context, membership);
}

export async function renameCard(
  context: ServiceContext,
  caller: Caller,
  id: string,
  {cardLabel}: CardInput,
): Promise<Card> {
  await requireManagedCard(context, caller, id);
  return updateCard(context, id, 'card_renamed', {cardLabel});
}

/** Changes the token and ends the card's sessions. Loans reference the membership, so they are kept. */
export async function replaceCard(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Card> {
  await requireManagedCard(context, caller, id);
  const card = await updateCard(
    context,
    id,
    'card_replaced',
    generateTokenValues(context),
  );
  await revokeActorSessions(context, [id]);
  return card;
}

export async function signInWithCard(
  context: ServiceContext,
  cardToken: string,
): Promise<TokenPair> {
  const card = await queries.lockCardByTokenHash(
    context.db,
    hashToken(cardToken),
  );
  if (!card) {
    throw new DomainError(
      'invalid_card',
      'cardToken is unknown, replaced or revoked',
    );
  }
  return createSession(context, {actorId: card.id, isCard: true});
}
