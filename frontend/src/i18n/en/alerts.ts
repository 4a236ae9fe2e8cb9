export const alerts = {
  errors: {
    signOutNeedsConnection:
      'Go online to sign out. Otherwise your notifications would keep arriving on this phone.',
    alertRaisedAgain: 'This problem has come back or spread, so the alert stays open.',
    trackedTermLimitReached: 'You already track {{limit}} terms. Remove one to add another.',
  },
};
