import type { audit as english } from '../en/audit';
import { bulletRules } from './auditRules/bulletRules';
import { claimRules } from './auditRules/claimRules';
import { contentRules } from './auditRules/contentRules';
import { offerRules } from './auditRules/offerRules';
import { searchTermRules } from './auditRules/searchTermRules';
import { titleRules } from './auditRules/titleRules';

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
  sources: {
    amazonTitles: 'Titelanforderungen, Juli 2026',
    amazonBullets: 'Anforderungen an Stichpunkte, August 2024',
    amazonDetailPage: 'Regeln für Produktseiten',
    amazonSearchTerms: 'Regeln für Suchbegriffe',
    amazonImages: 'Bildanforderungen',
    amazonDeals: 'Voraussetzungen für Deals',
    amazonTrademarks: 'Markenrichtlinie',
    amazonReviewTopics: 'Amazons Rezensionsthemen',
    similarListings: 'Ähnliche Listings der Katalogsuche',
    sellerPractice: 'Gängige Händlerpraxis',
    productSafety: 'Verordnung (EU) 2023/988 (GPSR), Art. 19',
    productLaw: 'Produktzulassung; im Einzelfall prüfen',
    healthClaims: 'Verordnung (EG) 1924/2006',
    diseaseClaims: 'Lebensmittelrecht; CAP Code 15.6.2',
    biocides: 'Verordnung (EU) 528/2012, Art. 72',
    greenEu: 'Richtlinie (EU) 2024/825, seit September 2026',
    greenFrance: 'Französisches Dekret 2022-748',
    greenUk: 'Green Claims Code; DMCC Act',
    guarantees: '§ 479 BGB',
    trademarks: '§ 14 MarkenG',
    ceMarking: 'LG Landau, HK O 16/13',
    selfEvident: 'UWG; LG Darmstadt, 15 O 188/10',
    testResults: 'BGH, I ZR 134/20',
    bamboo: 'Verordnung (EU) 1007/2011; LG Ulm, 11 O 9/16',
    textiles: 'Verordnung (EU) 1007/2011',
  },
  rules: {
    ...titleRules,
    ...bulletRules,
    ...contentRules,
    ...searchTermRules,
    ...offerRules,
    ...claimRules,
  },
};
