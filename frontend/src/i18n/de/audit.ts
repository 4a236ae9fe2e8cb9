import type { audit as english } from '../en/audit';

export const audit: typeof english = {
  fields: {
    title: 'Titel',
    highlights: 'Artikel-Highlights',
    bullets: 'Stichpunkte',
    description: 'Beschreibung',
    searchTerms: 'Suchbegriffe',
    images: 'Bilder',
    reviews: 'Rezensionen',
    productSafety: 'Produktsicherheit',
  },
  severities: { high: 'Schwerwiegend', medium: 'Wichtig', low: 'Gering' },
  bases: { policy: 'Amazon-Regel', law: 'Gesetz', advice: 'Empfehlung' },
  termReason: 'In {{listingCount}} von {{competitorCount}} ähnlichen Listings',
  rules: {
    titleTooLong: { label: 'Titel zu lang' },
    bulletsTooFew: { label: 'Zu wenige Stichpunkte' },
    imagesTooFew: { label: 'Zu wenige Bilder' },
    promotionalClaim: { label: 'Werbeaussage' },
  },
};
