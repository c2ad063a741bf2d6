import {randomInt} from 'node:crypto';
import {
  DAY_MS,
  DEFAULT_LOCALE,
  DomainError,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeRequest,
  type LoginRequest,
  type TokenPair,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {generateToken} from '../../core/secrets';
import {runTransaction} from '../../database/transaction';
import {createRateLimitError} from '../../http/rateLimits';
import {createUser, findUserByEmail} from '../accounts/userService';
import {enqueueMails} from '../mail/service';
import {createSession} from './sessionService';
import {signInMailTemplates} from './signInMail';
import * as queries from './signInQueries';
import type {SignInCodeRow} from './tables';

const MAX_FAILURES_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 10;
const MAX_FAILURES_PER_DAY = 20;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const SIGNATURE_PURPOSE = 'sign-in code';

function getAgeMs({clock}: ServiceContext, row: SignInCodeRow): number {
  return clock.now().getTime() - row.createdAt.getTime();
}

function getRetentionStart({clock}: ServiceContext): Date {
  return new Date(clock.now().getTime() - DAY_MS);
}

/** Codes from before the clock was set back are left out, or they would exhaust the limits until it catches up. */
function lockRecentCodes(
  context: ServiceContext,
  email: string,
): Promise<SignInCodeRow[]> {
  return queries.lockRecentCodes(
    context.db,
    email,
    getRetentionStart(context),
    new Date(context.clock.now().getTime() + MAX_CLOCK_SKEW_MS),
  );
}

/**
 * With displayName, an unknown address becomes an account once its code is
 * verified. Without it, an unknown address gets no mail and an unguessable
 * code, so that responses and limits do not reveal which addresses have accounts.
 */
export async function requestSignInCode(
  context: ServiceContext,
  request: CodeRequest & {displayName?: string},
): Promise<void> {
  const {db, clock, secrets} = context;
  const {email} = request;
  const recentCodes = await lockRecentCodes(context, email);
  const limitingCode = recentCodes.at(-MAX_CODES_PER_HOUR);
  if (limitingCode && getAgeMs(context, limitingCode) < HOUR_MS) {
    throw createRateLimitError(
      'codesPerEmail',
      HOUR_MS - getAgeMs(context, limitingCode),
    );
  }

  const user = await findUserByEmail(context, email);
  const displayName = user
    ? null
    : (request.displayName ??
      recentCodes.find(row => row.codeHash)?.displayName);
  const isDeliverable = Boolean(user || displayName);
  const code = isDeliverable
    ? String(randomInt(1_000_000)).padStart(6, '0')
    : generateToken();
  const locale = request.locale ?? user?.locale ?? DEFAULT_LOCALE;

  await queries.invalidateCodes(db, email);
  await queries.insertCode(db, {
    email,
    displayName,
    locale,
    codeHash: secrets.signText(SIGNATURE_PURPOSE, `${email} ${code}`),
    createdAt: clock.now(),
  });
  if (isDeliverable) {
    await enqueueMails(
      context,
      [
        {
          to: email,
          ...signInMailTemplates[locale](code, SIGN_IN_CODE_LIFETIME_MINUTES),
        },
      ],
      {isUrgent: true},
    );
  }
}

function isMatchingCode(
  context: ServiceContext,
  row: SignInCodeRow,
  code: string,
): boolean {
  return (
    row.codeHash !== null &&
    row.failureCount < MAX_FAILURES_PER_CODE &&
    getAgeMs(context, row) < SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS &&
    context.secrets.verifySignature(
      SIGNATURE_PURPOSE,
      `${row.email} ${code}`,
      row.codeHash,
    )
  );
}

async function redeemCode(
  context: ServiceContext,
  {email, code}: LoginRequest,
): Promise<TokenPair | null> {
  const recentCodes = await lockRecentCodes(context, email);
  const [oldestCode] = recentCodes;
  const currentCode =
    recentCodes.find(row => row.codeHash) ?? recentCodes.at(-1);
  if (!oldestCode || !currentCode) {
    return null;
  }
  if (
    recentCodes.reduce((sum, row) => sum + row.failureCount, 0) >=
    MAX_FAILURES_PER_DAY
  ) {
    throw createRateLimitError(
      'failuresPerEmail',
      DAY_MS - getAgeMs(context, oldestCode),
    );
  }
  if (!isMatchingCode(context, currentCode, code)) {
    await queries.incrementFailureCount(context.db, currentCode.id);
    return null;
  }

  await queries.invalidateCodes(context.db, email);
  const {displayName, locale} = currentCode;
  const user =
    (await findUserByEmail(context, email)) ??
    (displayName
      ? await createUser(context, {email, displayName, locale})
      : null);
  return user && createSession(context, {actorId: user.id, isCard: false});
}

/** Throws only after the transaction commits, so that a failed attempt is counted. */
export async function signInWithCode(
  context: ServiceContext,
  request: LoginRequest,
): Promise<TokenPair> {
  const tokens = await runTransaction(context, transactionContext =>
    redeemCode(transactionContext, request),
  );
  if (!tokens) {
    throw new DomainError(
      'invalid_code',
      'code is wrong, expired or already used',
    );
  }
  return tokens;
}

export function deleteExpiredSignInCodes(
  context: ServiceContext,
): Promise<void> {
  return queries.deleteCodesCreatedUntil(
    context.db,
    getRetentionStart(context),
  );
}
