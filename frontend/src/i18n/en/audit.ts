import { bulletRules } from './auditRules/bulletRules';
import { claimRules } from './auditRules/claimRules';
import { contentRules } from './auditRules/contentRules';
import { offerRules } from './auditRules/offerRules';
import { searchTermRules } from './auditRules/searchTermRules';
import { titleRules } from './auditRules/titleRules';

export const audit = {
  fields: {
    title: 'Title',
    highlights: 'Item Highlights',
    bullets: 'Bullet points',
    description: 'Description',
    searchTerms: 'Search terms',
    images: 'Images',
    reviews: 'Reviews',
    productSafety: 'Product safety',
  },
  severities: { high: 'Serious', medium: 'Important', low: 'Minor' },
  bases: { policy: 'Amazon rule', law: 'Law', advice: 'Advice' },
  termReason: 'In {{listingCount}} of {{competitorCount}} similar listings',
  sources: {
    amazonTitles: 'Title requirements, July 2026',
    amazonBullets: 'Bullet point requirements, August 2024',
    amazonDetailPage: 'Detail page rules',
    amazonSearchTerms: 'Search term rules',
    amazonImages: 'Image requirements',
    amazonDeals: 'Deal eligibility',
    amazonTrademarks: 'Trademark policy',
    amazonReviewTopics: 'Amazon’s review topics',
    similarListings: 'Similar listings in catalogue search',
    sellerPractice: 'Common seller practice',
    productSafety: 'Regulation (EU) 2023/988 (GPSR), Article 19',
    productLaw: 'Product authorisation; check your case',
    healthClaims: 'Regulation (EC) 1924/2006',
    diseaseClaims: 'Food law; CAP Code 15.6.2',
    biocides: 'Regulation (EU) 528/2012, Article 72',
    greenEu: 'Directive (EU) 2024/825, since September 2026',
    greenFrance: 'French decree 2022-748',
    greenUk: 'Green Claims Code; DMCC Act',
    guarantees: '§ 479 BGB',
    trademarks: '§ 14 MarkenG',
    ceMarking: 'LG Landau, HK O 16/13',
    selfEvident: 'UWG; LG Darmstadt, 15 O 188/10',
    testResults: 'BGH, I ZR 134/20',
    bamboo: 'Regulation (EU) 1007/2011; LG Ulm, 11 O 9/16',
    textiles: 'Regulation (EU) 1007/2011',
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
