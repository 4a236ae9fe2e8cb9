import type { audit as english } from '../en/audit';
import { bulletRules } from './auditRules/bulletRules';
import { claimRules } from './auditRules/claimRules';
import { contentRules } from './auditRules/contentRules';
import { offerRules } from './auditRules/offerRules';
import { searchTermRules } from './auditRules/searchTermRules';
import { titleRules } from './auditRules/titleRules';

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
  sources: {
    amazonTitles: 'Exigences pour les titres, juillet 2026',
    amazonBullets: 'Exigences pour les puces, août 2024',
    amazonDetailPage: 'Règles pour les pages produit',
    amazonSearchTerms: 'Règles pour les mots-clés',
    amazonImages: 'Exigences pour les images',
    amazonDeals: 'Conditions pour les ventes flash',
    amazonTrademarks: 'Politique sur les marques',
    amazonReviewTopics: 'Thèmes d’avis d’Amazon',
    similarListings: 'Fiches similaires du catalogue',
    sellerPractice: 'Pratique courante des vendeurs',
    productSafety: 'Règlement (UE) 2023/988 (RSGP), article 19',
    productLaw: 'Autorisation du produit, à vérifier au cas par cas',
    healthClaims: 'Règlement (CE) 1924/2006',
    diseaseClaims: 'Droit alimentaire ; CAP Code 15.6.2',
    biocides: 'Règlement (UE) 528/2012, article 72',
    greenEu: 'Directive (UE) 2024/825, depuis septembre 2026',
    greenFrance: 'Décret 2022-748',
    greenUk: 'Green Claims Code; DMCC Act',
    guarantees: '§ 479 BGB',
    trademarks: '§ 14 MarkenG',
    ceMarking: 'LG Landau, HK O 16/13',
    selfEvident: 'UWG; LG Darmstadt, 15 O 188/10',
    testResults: 'BGH, I ZR 134/20',
    bamboo: 'Règlement (UE) 1007/2011 ; LG Ulm, 11 O 9/16',
    textiles: 'Règlement (UE) 1007/2011',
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
