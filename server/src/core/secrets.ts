import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';
import {CROCKFORD_ALPHABET} from '@lendcrate/domain';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Operations keyed by APP_SECRET. */
export interface Secrets {
  /** HMAC-SHA-256. purpose keeps a signature from being valid in another role. */
  signText(purpose: string, text: string): string;
  verifySignature(purpose: string, text: string, signature: string): boolean;
  /** AES-256-GCM. */
  encryptText(text: string): string;
  decryptText(ciphertext: string): string;
}

export function createSecrets(appSecret: string): Secrets {
  const deriveKey = (usage: string): Buffer =>
    Buffer.from(hkdfSync('sha256', appSecret, 'lendcrate', usage, 32));
  const signingKey = deriveKey('signing');
  const encryptionKey = deriveKey('encryption');
  const signText = (purpose: string, text: string): string =>
    createHmac('sha256', signingKey)
      .update(`${purpose}\n${text}`)
      .digest('base64url');

  return {
    signText,
    verifySignature(purpose, text, signature) {
      const expected = Buffer.from(signText(purpose, text));
      const actual = Buffer.from(signature);
      return (
        expected.length === actual.length && timingSafeEqual(expected, actual)
      );
    },
    encryptText(text) {
      const iv = randomBytes(IV_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', encryptionKey, iv);
      return Buffer.concat([
        iv,
        cipher.update(text),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64url');
    },
    decryptText(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64url');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        encryptionKey,
        bytes.subarray(0, IV_LENGTH),
        {authTagLength: TAG_LENGTH},
      );
      decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
        decipher.final(),
      ]).toString();
    },
  };
}

/** 256 random bits, URL-safe. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A random Crockford base32 code. */
export function generateCode(length: number): string {
  return Array.from(
    {length},
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  ).join('');
}

/** The lookup hash of a random token. Not for guessable values, which need signText. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
