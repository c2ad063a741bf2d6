import {ITEM_CODE_LENGTH} from '../common/text';

function buildAppUrl(publicUrl: string, path: string): string {
  return `${publicUrl.replace(/\/$/, '')}/app/${path}`;
}

export function buildItemUrl(publicUrl: string, qrCode: string): string {
  return buildAppUrl(publicUrl, `i/${qrCode}`);
}

/** cardToken is in the fragment, which browsers omit from requests and referrers. */
export function buildCardUrl(publicUrl: string, cardToken: string): string {
  return buildAppUrl(publicUrl, `card#${cardToken}`);
}

export function buildInvitationUrl(publicUrl: string, token: string): string {
  return buildAppUrl(publicUrl, `join#${token}`);
}

/** Hyphenates a code for display: item codes in groups of 5, tokens in groups of 4. */
export function formatCode(code: string): string {
  const groupPattern = code.length === ITEM_CODE_LENGTH ? /.{5}\B/g : /.{4}\B/g;
  return code.replace(groupPattern, '$&-');
}
