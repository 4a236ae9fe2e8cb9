import type { FunctionEnvironment } from '../functionEnvironment';

export function createSellerFunctions(environment: FunctionEnvironment): Record<string, unknown> {
  void environment;
  return {};
}
