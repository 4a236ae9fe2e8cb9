import type { FunctionEnvironment } from '../functionEnvironment';

export function createAccountFunctions(environment: FunctionEnvironment): Record<string, unknown> {
  void environment;
  return {};
}
