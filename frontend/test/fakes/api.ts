import { DEFAULT_SETTINGS, mergeSettings } from '@shelfgrade/core/account';
import { AppError } from '@shelfgrade/core/errors';

async function callHandler(handler, input) {
  try {
    if (!handler) {
      throw new AppError('notFound');
    }
    return { result: { data: await handler(input) } };
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return { error: { code: -32600, message: error.message, data: { failure: error.failure } } };
  }
}

/**
 * Answers the app's tRPC requests from `handlers`, by procedure name. A handler throws an AppError
 * for a refusal and any other error for a network failure. Unhandled procedures answer `notFound`.
 */
export function installFakeApi(handlers, initialSettings) {
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  const allHandlers = {
    getAccount: () => ({ settings, hasStoredSettings: true }),
    updateSettings: (update) => {
      settings = mergeSettings(settings, update);
      return { settings, hasStoredSettings: true };
    },
    ...handlers,
  };
  global.fetch = async (url, request) => {
    const [path, query = ''] = String(url).split('/').pop().split('?');
    const body = request.body && JSON.parse(request.body);
    const result = query.includes('batch=1')
      ? await Promise.all(
          path.split(',').map((name, index) => callHandler(allHandlers[name], body?.[index])),
        )
      : await callHandler(allHandlers[path], body);
    return { ok: true, status: 200, json: async () => JSON.parse(JSON.stringify(result)) };
  };
}
