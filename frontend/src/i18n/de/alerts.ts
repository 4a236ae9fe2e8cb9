import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  errors: {
    signOutNeedsConnection:
      'Gehen Sie zum Abmelden online. Sonst kämen Ihre Benachrichtigungen weiter auf diesem Telefon an.',
    alertRaisedAgain:
      'Das Problem ist erneut aufgetreten oder hat sich ausgeweitet. Die Meldung bleibt offen.',
    trackedTermLimitReached:
      'Sie beobachten bereits {{limit}} Begriffe. Entfernen Sie zuerst einen.',
  },
};
