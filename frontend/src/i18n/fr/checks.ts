import type { checks as english } from '../en/checks';

export const checks: typeof english = {
  product: {
    label: 'ASIN ou lien du produit',
    notFound: 'Aucun identifiant de produit trouvé',
    clear: 'Effacer',
    emptyClipboard: 'Il n’y a aucun texte à coller. Copiez-le d’abord.',
  },
  errors: {
    shortLinkUnresolved:
      'Aucun identifiant de produit trouvé derrière ce lien court. Ouvrez-le et copiez l’ASIN ou l’adresse complète.',
  },
};
