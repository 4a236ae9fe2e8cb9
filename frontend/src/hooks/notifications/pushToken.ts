/** The user-storage item that holds the token which the server may have for this device. */
export const PUSH_TOKEN_ITEM_NAME = 'pushToken';

/** Runs registration and removal in order, so that a slow registration cannot outlast a sign-out. */
export const PUSH_TOKEN_SCOPE = { id: 'pushToken' };
