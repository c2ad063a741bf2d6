import type {ReactElement} from 'react';
import {Text} from './Text';

export interface FieldMessageProps {
  /** Replaces hint while set. */
  error?: string;
  hint?: string;
}

export function FieldMessage({
  error,
  hint,
  id,
}: FieldMessageProps & {id?: string}): ReactElement | null {
  if (error) {
    return (
      <Text
        id={id}
        variant="caption"
        color="error"
        role="alert"
        aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="caption">
      {hint}
    </Text>
  ) : null;
}
