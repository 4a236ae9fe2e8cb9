import { z } from 'zod';
import type { Language } from '../marketplaces';

/**
 * What buyers discuss in any category, mostly with verbs and adjectives ("leaks", "too small").
 * Every other topic is a noun found in the product's own reviews.
 */
export const ASPECT_IDS = [
  'effectiveness',
  'durability',
  'quality',
  'leaks',
  'smell',
  'taste',
  'texture',
  'skinReaction',
  'ingredients',
  'size',
  'weight',
  'colour',
  'design',
  'comfort',
  'noise',
  'stability',
  'easeOfUse',
  'setup',
  'instructions',
  'cleaning',
  'compatibility',
  'price',
  'description',
  'authenticity',
  'missingParts',
  'damage',
  'packaging',
  'delivery',
  'service',
  'changedMind',
] as const;
export const aspectIdSchema = z.enum(ASPECT_IDS);
export type AspectId = z.infer<typeof aspectIdSchema>;

export const ASPECT_NAMES: Record<AspectId, Record<Language, string>> = {
  effectiveness: { en: 'effectiveness', de: 'Wirkung und Funktion', fr: 'efficacité' },
  durability: { en: 'durability', de: 'Haltbarkeit', fr: 'solidité' },
  quality: { en: 'quality', de: 'Qualität', fr: 'qualité' },
  leaks: { en: 'leaks', de: 'Dichtigkeit', fr: 'étanchéité' },
  smell: { en: 'smell', de: 'Geruch', fr: 'odeur' },
  taste: { en: 'taste', de: 'Geschmack', fr: 'goût' },
  texture: { en: 'texture', de: 'Konsistenz', fr: 'texture' },
  skinReaction: { en: 'skin reactions', de: 'Verträglichkeit', fr: 'tolérance cutanée' },
  ingredients: { en: 'ingredients', de: 'Inhaltsstoffe', fr: 'composition' },
  size: { en: 'size', de: 'Größe', fr: 'taille' },
  weight: { en: 'weight', de: 'Gewicht', fr: 'poids' },
  colour: { en: 'colour', de: 'Farbe', fr: 'couleur' },
  design: { en: 'design', de: 'Design', fr: 'design' },
  comfort: { en: 'comfort', de: 'Komfort', fr: 'confort' },
  noise: { en: 'noise', de: 'Geräusche', fr: 'bruit' },
  stability: { en: 'stability', de: 'Halt', fr: 'stabilité' },
  easeOfUse: { en: 'ease of use', de: 'Handhabung', fr: 'facilité d’utilisation' },
  setup: { en: 'setup', de: 'Montage', fr: 'installation' },
  instructions: { en: 'instructions', de: 'Anleitung', fr: 'notice' },
  cleaning: { en: 'cleaning', de: 'Reinigung', fr: 'nettoyage' },
  compatibility: { en: 'compatibility', de: 'Kompatibilität', fr: 'compatibilité' },
  price: { en: 'price', de: 'Preis', fr: 'prix' },
  description: { en: 'description', de: 'Beschreibung', fr: 'description' },
  authenticity: { en: 'authenticity', de: 'Echtheit', fr: 'authenticité' },
  missingParts: { en: 'missing parts', de: 'Fehlende Teile', fr: 'éléments manquants' },
  damage: { en: 'condition on arrival', de: 'Zustand bei Ankunft', fr: 'état à la réception' },
  packaging: { en: 'packaging', de: 'Verpackung', fr: 'emballage' },
  delivery: { en: 'delivery', de: 'Lieferung', fr: 'livraison' },
  service: { en: 'customer service', de: 'Kundenservice', fr: 'service client' },
  changedMind: { en: 'no longer wanted', de: 'Nicht mehr gewünscht', fr: 'changement d’avis' },
};

export const actionAreaSchema = z.enum(['listing', 'product', 'packaging']);
export type ActionArea = z.infer<typeof actionAreaSchema>;

const LISTING_ASPECT_IDS: AspectId[] = [
  'effectiveness',
  'ingredients',
  'size',
  'weight',
  'colour',
  'design',
  'easeOfUse',
  'cleaning',
  'compatibility',
  'price',
  'description',
  'delivery',
  'changedMind',
];
const PACKAGING_ASPECT_IDS: AspectId[] = [
  'setup',
  'instructions',
  'authenticity',
  'missingParts',
  'damage',
  'packaging',
  'service',
];

/** Returns the area of the standard advice, which is shown where the model wrote none. */
export function getStandardActionArea(aspectId: AspectId | undefined): ActionArea {
  if (aspectId && LISTING_ASPECT_IDS.includes(aspectId)) {
    return 'listing';
  }
  return aspectId && PACKAGING_ASPECT_IDS.includes(aspectId) ? 'packaging' : 'product';
}
