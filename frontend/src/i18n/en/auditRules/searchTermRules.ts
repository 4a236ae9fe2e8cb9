export const searchTermRules = {
  missingTerms: {
    label: 'Missing search terms',
    headline_one: '{{count}} common search term is missing',
    headline_other: '{{count}} common search terms are missing',
    reason: 'Similar listings use words that yours lacks: {{words}}.',
    fix: 'Add those that are true of your product to the bullets or backend search terms.',
  },
  searchTermsEmpty: {
    label: 'No backend search terms',
    headline: 'The backend search terms are empty',
    reason: 'These {{limit}} bytes let shoppers find you by words that are not on the page.',
    fix: 'Add synonyms and other names for the product, separated by spaces.',
  },
  searchTermsTooLong: {
    label: 'Search terms too long',
    headline_one: 'Search terms are {{count}} byte too long',
    headline_other: 'Search terms are {{count}} bytes too long',
    reason:
      'Above {{limit}} bytes, Amazon indexes none of them. Letters such as ä and é count twice.',
    fix: 'Remove repeats and title words first, then the least useful terms.',
  },
  searchTermsBrand: {
    label: 'Brand or ASIN in search terms',
    headline: '“{{quote}}” is not allowed in search terms',
    reason:
      'Amazon bans brand names, yours included, and ASINs here. It may hide the offer from search.',
    fix: 'Remove it.',
  },
  searchTermsProhibited: {
    label: 'Prohibited search term',
    headline: '“{{quote}}” is a prohibited search term',
    reason: 'Amazon bans temporary words (new), opinions (best) and offensive words here.',
    fix: 'Remove it.',
  },
  searchTermsRedundant: {
    label: 'Wasted search terms',
    headline_one: '{{count}} search term wastes bytes',
    headline_other: '{{count}} search terms waste bytes',
    reason: 'Repeats, plurals, filler words and title words add nothing: {{words}}.',
    fix: 'Replace them with synonyms.',
  },
  searchTermsFormat: {
    label: 'Search-term format',
    headline: 'Search terms contain capitals or punctuation',
    reason: 'Amazon asks for lower-case words separated by spaces.',
    fix: 'Use lower case and single spaces.',
  },
};
