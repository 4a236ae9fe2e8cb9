import { useLocalSearchParams } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';
import { z } from 'zod';

/** A malformed parameter counts as absent. */
export function createParameterSchema<Value>(
  schema: z.ZodType<Value>,
): z.ZodCatch<z.ZodOptional<z.ZodType<Value>>> {
  return schema.optional().catch(undefined);
}

export const textParameterSchema = createParameterSchema(z.string().min(1));
export const numberParameterSchema = createParameterSchema(
  z.string().min(1).transform(Number).pipe(z.number()),
);

/** Calls `onReceive` once for each set of parameters that another screen hands to this route. */
export function useRouteParameters<Parameters extends object>(
  schema: z.ZodType<Parameters>,
  onReceive: (parameters: Parameters) => void,
): void {
  const parameters = schema.parse(useLocalSearchParams());
  const parametersJson = JSON.stringify(parameters);
  const receiveParameters = useEffectEvent(() => onReceive(parameters));
  useLayoutEffect(() => {
    if (parametersJson !== '{}') {
      receiveParameters();
    }
  }, [parametersJson]);
}
