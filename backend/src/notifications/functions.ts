import type { FunctionEnvironment } from '../functionEnvironment';

export function createNotificationFunctions(
  environment: FunctionEnvironment,
): Record<string, unknown> {
  void environment;
  return {};
}
