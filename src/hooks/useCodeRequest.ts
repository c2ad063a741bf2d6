import {MINUTE_MS, SIGN_IN_CODE_LIFETIME_MINUTES} from '@lendcrate/domain';
import {useEffect, useState} from 'react';
import {readStoredValue, writeStoredValue} from '../services/storage';
import type {CodeRecipient} from './useAuth';

const CODE_REQUEST_KEY = 'session.codeRequest';

interface CodeRequest {
  recipient: CodeRecipient;
  /** Undefined until a code is sent. */
  expiresAt?: number;
}

interface CodeRequestState {
  recipient: CodeRecipient;
  isCodeSent: boolean;
  recordSentCode: (recipient: CodeRecipient) => void;
  discardSentCode: () => void;
}

/** A sent code is stored, because a phone may unload the app while its user reads the email. */
export function useCodeRequest(
  initialRecipient: CodeRecipient,
): CodeRequestState {
  const [request, setRequest] = useState<CodeRequest>({
    recipient: initialRecipient,
  });

  useEffect(() => {
    void readStoredValue<Required<CodeRequest>>(CODE_REQUEST_KEY).then(
      stored => {
        if (stored && stored.expiresAt > Date.now()) {
          setRequest(stored);
        }
      },
    );
  }, []);

  return {
    recipient: request.recipient,
    isCodeSent: request.expiresAt !== undefined,
    recordSentCode(recipient) {
      const expiresAt = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
      setRequest({recipient, expiresAt});
      void writeStoredValue(CODE_REQUEST_KEY, {recipient, expiresAt});
    },
    discardSentCode() {
      setRequest({recipient: request.recipient});
      void writeStoredValue(CODE_REQUEST_KEY, null);
    },
  };
}
