import type {
  CodeRequest,
  LoginRequest,
  Profile,
  RefreshRequest,
  SignUpRequest,
  TokenPair,
} from '@lendcrate/domain';
import {httpClient} from './httpClient';

// These calls carry their own credentials, so a 401 never affects the current session.

export async function signUp(request: SignUpRequest): Promise<void> {
  await httpClient.post('/auth/signup', request);
}

export async function requestCode(request: CodeRequest): Promise<void> {
  await httpClient.post('/auth/code', request);
}

async function requestTokens(
  path: string,
  body: object,
  signal?: AbortSignal,
): Promise<TokenPair> {
  const {data} = await httpClient.post<TokenPair>(path, body, {signal});
  return {accessToken: data.accessToken, refreshToken: data.refreshToken};
}

export function exchangeCode(request: LoginRequest): Promise<TokenPair> {
  return requestTokens('/auth/login', request);
}

export function exchangeCardToken(cardToken: string): Promise<TokenPair> {
  return requestTokens('/auth/card', {cardToken});
}

export function exchangeRefreshToken(
  request: RefreshRequest,
  signal?: AbortSignal,
): Promise<TokenPair> {
  return requestTokens('/auth/refresh', request, signal);
}

export async function revokeTokens({refreshToken}: TokenPair): Promise<void> {
  await httpClient.post('/auth/logout', {refreshToken});
}

export function buildAuthorizationHeader({accessToken}: TokenPair): {
  Authorization: string;
} {
  return {Authorization: `Bearer ${accessToken}`};
}

export async function fetchTokenOwner(tokens: TokenPair): Promise<Profile> {
  const {data} = await httpClient.get<Profile>('/me', {
    headers: buildAuthorizationHeader(tokens),
  });
  return data;
}
