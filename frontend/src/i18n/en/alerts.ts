export const alerts = {
  errors: {
    alertRaisedAgain: 'This problem has come back or spread, so the alert stays open.',
    trackedTermLimitReached: 'You already track {{limit}} terms. Remove one to add another.',
  },
};
