import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  errors: {
    alertRaisedAgain:
      'Das Problem ist erneut aufgetreten oder hat sich ausgeweitet. Die Meldung bleibt offen.',
    trackedTermLimitReached:
      'Sie beobachten bereits {{limit}} Begriffe. Entfernen Sie zuerst einen.',
  },
};
