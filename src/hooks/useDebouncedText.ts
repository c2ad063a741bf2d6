import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns text once it has stopped changing. Empty text is returned without delay. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedText(text),
      text === '' ? 0 : DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return text === '' ? '' : debouncedText;
}
