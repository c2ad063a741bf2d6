import {expect, it} from 'vitest';
import {parseConfig} from './config';

const environment = {
  DATABASE_URL: 'postgres://localhost/lendcrate',
  APP_SECRET: '0123456789abcdef0123456789abcdef',
  PUBLIC_URL: 'https://lend.example.org/',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Lendcrate <lend@example.org>',
  SUPPORT_EMAIL: 'help@example.org',
};

it('applies safe defaults', () => {
  expect(parseConfig(environment)).toMatchObject({
    publicUrl: 'https://lend.example.org',
    host: '127.0.0.1',
    trustedProxyCount: 0,
    memberLimit: 25,
    stripe: null,
  });
});

it.each(Object.keys(environment))('names %s when it is missing', name => {
  expect(() => parseConfig({...environment, [name]: ''})).toThrow(name);
});

it.each([
  ['APP_SECRET', 'short'],
  ['APP_SECRET', 'a'.repeat(64)],
  ['PUBLIC_URL', 'https://example.org/lend'],
  ['PORT', 'http'],
  ['STRIPE_SECRET_KEY', 'key-without-webhook-secret'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({...environment, [name]: value})).toThrow(name);
});
