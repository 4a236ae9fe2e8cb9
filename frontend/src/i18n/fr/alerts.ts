import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  errors: {
    alertRaisedAgain: 'Le problème est revenu ou s’est étendu : l’alerte reste ouverte.',
    trackedTermLimitReached:
      'Vous suivez déjà {{limit}} termes. Retirez-en un pour en ajouter un autre.',
  },
};
