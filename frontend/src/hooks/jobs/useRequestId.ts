import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface RequestIdSource {
  /** Returns the same ID while `input` is unchanged, so that a repeated request has one effect. */
  getRequestId: (input: unknown) => string;
  /** Call after a success: the next request is then a new one, even with the same input. */
  resetRequestId: () => void;
}

export function useRequestId(): RequestIdSource {
  const lastRequest = useRef<{ id: string; inputJson: string }>(undefined);
  return {
    getRequestId: (input) => {
      const inputJson = JSON.stringify(input ?? null);
      if (lastRequest.current?.inputJson !== inputJson) {
        lastRequest.current = { id: randomUUID(), inputJson };
      }
      return lastRequest.current.id;
    },
    resetRequestId: () => {
      lastRequest.current = undefined;
    },
  };
}
