import type { FunctionEnvironment } from '../functionEnvironment';

export function createWatchdogFunctions(environment: FunctionEnvironment): Record<string, unknown> {
  void environment;
  return {};
}
