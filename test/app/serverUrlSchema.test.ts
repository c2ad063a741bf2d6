import {expect, test} from 'vitest';
import {serverUrlSchema} from '../../src/utils/serverUrlSchema';

test.each([
  [' Lend.Example.org ', 'https://lend.example.org'],
  ['ｌｅｎｄ．example.org', 'https://lend.example.org'],
  ['https://lend.example.org/app/join#7K2M9QX4TB', 'https://lend.example.org'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('parses %s as %s', (address, expectedUrl) => {
  expect(serverUrlSchema.parse(address)).toBe(expectedUrl);
});

test.each([
  '',
  'https://',
  'two words',
  'ftp://example.org',
  'ada@example.org',
  'example.org:port',
])('rejects "%s"', address => {
  expect(serverUrlSchema.safeParse(address).success).toBe(false);
});
