import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';

/**
 * State that survives leaving the screen and the app, until sign-out. Components that use the same
 * `name` share it. The value is undefined until set; setting undefined removes it.
 */
export function useDraft<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { draftStore } = useSession();
  const json = useStore(draftStore, (state) => state.jsonByName[name]);
  const value = useMemo(
    () => (json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data),
    [json, schema],
  );
  const setValue = useCallback(
    (nextValue: Value | undefined) =>
      draftStore
        .getState()
        .setJson(name, nextValue === undefined ? undefined : JSON.stringify(nextValue)),
    [draftStore, name],
  );
  return [value, setValue];
}
