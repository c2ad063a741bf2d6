import {ITEM_LIMITS, type Book} from '@lendcrate/domain';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  useBookLookup,
  type BookLookupResult,
} from '../../../hooks/useBookLookup';
import type {ItemForm} from './itemFormSchema';

const BOOK_FIELDS = ['name', 'author', 'publisher'] as const;

interface BookAutofill {
  status: BookLookupResult['status'] | 'idle' | 'loading';
  /** Defined while a field differs from the found book; overwrites all three. */
  applyBook?: () => void;
}

function getBookValues(
  book?: Book,
): Record<(typeof BOOK_FIELDS)[number], string> {
  return {
    name: book?.title.slice(0, ITEM_LIMITS.nameLength) ?? '',
    author: book?.author ?? '',
    publisher: book?.publisher ?? '',
  };
}

/** Looks isbn up and fills the book fields, except those that the user typed. */
export function useBookAutofill(
  {control, getValues, setValue}: ItemForm,
  isbn: string | null,
): BookAutofill {
  const lookUpBook = useBookLookup();
  const [lookup, setLookup] = useState<BookLookupResult & {isbn: string}>();
  const filledValues = useRef(getBookValues());
  const currentValues = useWatch({control, name: BOOK_FIELDS});

  const fillFields = useCallback(
    (book: Book | undefined, overwritesTypedText: boolean) => {
      const values = getBookValues(book);
      for (const field of BOOK_FIELDS) {
        const currentValue = getValues(field);
        if (
          overwritesTypedText ||
          !currentValue ||
          currentValue === filledValues.current[field]
        ) {
          setValue(field, values[field], {
            shouldDirty: true,
            shouldValidate: values[field] !== '',
          });
        }
      }
      filledValues.current = values;
    },
    [getValues, setValue],
  );

  useEffect(() => {
    let isCurrent = true;
    if (isbn !== null) {
      void lookUpBook(isbn).then(result => {
        if (isCurrent) {
          setLookup({...result, isbn});
          fillFields(
            result.status === 'found' ? result.book : undefined,
            false,
          );
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [isbn, lookUpBook, fillFields]);

  if (lookup?.isbn !== isbn) {
    return {status: isbn === null ? 'idle' : 'loading'};
  }
  if (lookup.status !== 'found') {
    return {status: lookup.status};
  }
  const bookValues = getBookValues(lookup.book);
  const isApplied = BOOK_FIELDS.every(
    (field, index) => currentValues[index] === bookValues[field],
  );
  return {
    status: 'found',
    applyBook: isApplied ? undefined : () => fillFields(lookup.book, true),
  };
}
