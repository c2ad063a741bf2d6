import {parseIsbn} from '@lendcrate/domain';
import {expect, test} from 'vitest';
import {formatOutcome} from '../../../../test/support/outcomes';
import {useTestServer} from '../../../../test/support/useTestServer';
import {findBooks} from './service';
import {starterBooks} from './starterBooks';

const server = useTestServer();

test('every starter book is keyed by an ISBN-13 with a valid checksum', () => {
  expect(starterBooks.size).toBe(40);
  expect(
    [...starterBooks.keys()].filter(
      isbn => isbn.length !== 13 || parseIsbn(isbn) !== isbn,
    ),
  ).toEqual([]);
});

test.each([
  ['9780590353427', '9780590353427'],
  ['978-0-590-35342-7', '9780590353427'],
  ['059035342x', '059035342X'],
])(
  'GET /books/%s returns the starter book',
  async (requestedIsbn, expectedIsbn) => {
    const user = await server.createUser();
    expect((await user.get(`/books/${requestedIsbn}`)).body).toEqual({
      isbn: expectedIsbn,
      title: "Harry Potter and the Sorcerer's Stone",
      author: 'J. K. Rowling',
      publisher: 'Scholastic',
    });
  },
);

test.each([
  ['080442957X', '404 not_found'],
  ['0804429570', '422 validation_failed'],
  ['4901234567894', '422 validation_failed'],
  ['%00', '422 validation_failed'],
])('GET /books/%s returns %s', async (isbn, expectedOutcome) => {
  const user = await server.createUser();
  expect(formatOutcome(await user.get(`/books/${isbn}`))).toBe(expectedOutcome);
});

test('findBooks keys its result by the given ISBNs and prefers loaded rows to starter books', async () => {
  await server.queryRows(
    "insert into books values ('9780451524935', 'Nineteen Eighty-Four', null, null)",
  );
  const books = await findBooks(server.context, [
    '0451524934',
    '9780451524935',
    '0141439513',
    '080442957X',
  ]);
  expect([...books].map(([isbn, {title}]) => [isbn, title])).toEqual([
    ['0451524934', 'Nineteen Eighty-Four'],
    ['9780451524935', 'Nineteen Eighty-Four'],
    ['0141439513', 'Pride and Prejudice'],
  ]);
});
