import {
  cardSignInSchema,
  codeRequestSchema,
  DomainError,
  loginSchema,
  parseInput,
  refreshSchema,
  signUpSchema,
} from '@lendcrate/domain';
import {randomInt, randomUUID} from 'node:crypto';

function issueCode(store, {email, displayName, locale = 'en'}) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  store.signInCodesByEmail.set(email, {
    code,
    account: {email, displayName, locale},
  });
}

function createSession(store, actorId) {
  const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
  store.sessions.insert({actorId, ...tokens});
  return tokens;
}

/** Returns the profile of the session that matches tokenFields. A revoked card has none. */
export function resolveCaller(store, tokenFields) {
  const actorId = store.sessions.findOne(tokenFields)?.actorId;
  const actor = store.users.get(actorId) ?? store.memberships.get(actorId);
  if (!actor) {
    throw new DomainError('unauthenticated', 'The token is unknown or revoked');
  }
  const {displayName, email = null, locale = 'en'} = actor;
  return {actorId, userId: email && actorId, displayName, email, locale};
}

export const publicAuthRoutes = {
  'POST /auth/signup': ({store, body, response}) => {
    issueCode(store, parseInput(signUpSchema, body));
    response.status(202);
  },
  'POST /auth/code': ({store, body, response}) => {
    const user = store.users.findOne({
      email: parseInput(codeRequestSchema, body).email,
    });
    if (user) {
      issueCode(store, user);
    }
    response.status(202);
  },
  'POST /auth/login': ({store, body}) => {
    const {email, code} = parseInput(loginSchema, body);
    const issued = store.signInCodesByEmail.get(email);
    if (issued?.code !== code) {
      throw new DomainError(
        'invalid_code',
        'code is wrong or was already used',
      );
    }
    store.signInCodesByEmail.delete(email);
    const user =
      store.users.findOne({email}) ?? store.users.insert(issued.account);
    return createSession(store, user.id);
  },
  'POST /auth/card': ({store, body}) => {
    const card = store.memberships.findOne(parseInput(cardSignInSchema, body));
    if (!card) {
      throw new DomainError('invalid_card', 'cardToken is unknown or revoked');
    }
    return createSession(store, card.id);
  },
  'POST /auth/refresh': ({store, body}) => {
    const {refreshToken} = parseInput(refreshSchema, body);
    return createSession(store, resolveCaller(store, {refreshToken}).actorId);
  },
  'POST /auth/logout': ({store, body, response}) => {
    const {refreshToken} = parseInput(refreshSchema, body);
    store.sessions.delete(store.sessions.findOne({refreshToken})?.id);
    response.status(204);
  },
};
