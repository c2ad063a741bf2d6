import {describe, expect, it} from 'vitest';
import {convertToIsbn13} from '../books/isbn';
import {addIsbnsToBatch, mergeIsbnEntries, parseIsbnList} from './isbnBatch';

describe('parseIsbnList', () => {
  it.each([
    '9780306406157\r\n\r\n080442957x',
    'ISBN\n978-0-306-40615-7, 0-8044-2957-X',
    '9780306406157 080442957X',
    '978 0 306 40615 7\nISBN-10: 080442957X',
    '978 0306406157;080442957X',
    'ISBN 9780306406157 ISBN 080442957X',
    '９７８０３０６４０６１５７、０８０４４２９５７Ｘ',
  ])('reads two ISBNs from %j', text => {
    expect(parseIsbnList(text)).toEqual({
      isbns: ['9780306406157', '080442957X'],
      rejected: [],
    });
  });

  it('returns each rejected text with its cause', () => {
    expect(
      parseIsbnList('4901234567894\n9780306406157\nnot a book'),
    ).toMatchObject({
      isbns: ['9780306406157'],
      rejected: [
        {text: '4901234567894', error: {code: 'isbn_wrong_prefix'}},
        {text: 'not a book', error: {code: 'isbn_wrong_length'}},
      ],
    });
  });
});

describe('mergeIsbnEntries', () => {
  it('sums the copies of an ISBN-10 and its ISBN-13', () => {
    expect(
      mergeIsbnEntries([
        {isbn: '080442957X', copyCount: 1},
        {isbn: '9780306406157', copyCount: 1},
        {isbn: '9780804429573', copyCount: 2, name: 'Handbook'},
      ]),
    ).toEqual([
      {isbn: '080442957X', copyCount: 3, name: 'Handbook'},
      {isbn: '9780306406157', copyCount: 1},
    ]);
  });
});

describe('addIsbnsToBatch', () => {
  it('accepts copies but no new book when the batch is full', () => {
    const isbns = Array.from({length: 999}, (_, index) =>
      convertToIsbn13(String(123_456_000 + index)),
    );
    const {entries} = addIsbnsToBatch([], ['080442957X', ...isbns].join('\n'));
    const addition = addIsbnsToBatch(entries, '9780804429573 9780306406157');
    expect(addition.entries).toHaveLength(1000);
    expect(addition.entries[0]).toEqual({isbn: '080442957X', copyCount: 2});
    expect(addition).toMatchObject({
      lastIsbn: '080442957X',
      rejected: [{text: '9780306406157', error: {code: 'isbn_batch_full'}}],
    });
  });
});
