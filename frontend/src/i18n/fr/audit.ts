import type { audit as english } from '../en/audit';

export const audit: typeof english = {
  fields: {
    title: 'Titre',
    highlights: 'Points forts',
    bullets: 'Puces',
    description: 'Description',
    searchTerms: 'Mots-clés',
    images: 'Images',
    reviews: 'Avis',
    productSafety: 'Sécurité du produit',
  },
  severities: { high: 'Grave', medium: 'Important', low: 'Mineur' },
  bases: { policy: 'Règle Amazon', law: 'Loi', advice: 'Conseil' },
  termReason: 'Dans {{listingCount}} fiches similaires sur {{competitorCount}}',
  rules: {
    titleTooLong: { label: 'Titre trop long' },
    bulletsTooFew: { label: 'Trop peu de puces' },
    imagesTooFew: { label: 'Trop peu d’images' },
    promotionalClaim: { label: 'Mention promotionnelle' },
  },
};
