import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  errors: {
    signOutNeedsConnection:
      'Une connexion à Internet est nécessaire pour vous déconnecter. Sinon, vos notifications continueraient d’arriver sur ce téléphone.',
    alertRaisedAgain: 'Le problème est revenu ou s’est étendu : l’alerte reste ouverte.',
    trackedTermLimitReached:
      'Vous suivez déjà {{limit}} termes. Retirez-en un pour en ajouter un autre.',
  },
};
