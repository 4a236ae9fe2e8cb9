export const market = {
  fees: 'Fees',
  scanner: {
    instruction: 'Hold the barcode inside the frame',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    cameraDeniedTitle: 'Camera access is off',
    cameraDenied:
      "The scanner needs the camera to read barcodes. Allow it in your phone's settings, or type the number below.",
    cameraFailed:
      "The camera couldn't start. Close other apps that use it, or type the number below.",
    manualEntry: 'Type the number',
    manualEntryHint: 'The 8, 12 or 13 digits under the bars',
    lookUp: 'Look up',
    number: 'number',
    valid: 'Valid code',
    invalid: 'Invalid code',
    wrongCheckDigit: "The last digit doesn't match the others. Scan again or check the number.",
    wrongLength: 'An EAN or UPC has 8, 12 or 13 digits and nothing else.',
    listed_one: 'Listed on {{domain}}',
    listed_other: '{{count}} listings on {{domain}}',
    notListedTitle: 'Not listed',
    notListed:
      'No product on {{domain}} has this code. Try another marketplace, or see whether it is worth listing.',
    rank: 'No. {{rank, number}} in {{department}}',
    scanAnother: 'Scan another',
    searchInBrowser: 'Search on {{domain}}',
    linkSeller: 'Link your seller account to see matching listings and their ASINs here.',
  },
  form: {
    introduction: 'See demand, typical prices and fees before you buy stock.',
    source: 'Start from',
    fromPhoto: 'From a photo',
    fromText: 'From text',
    text: 'Product',
    placeholder: 'For example: insulated steel water bottle, 750 ml',
    marketplaces: 'Marketplaces to compare',
    submit: 'Check the market',
    required: {
      photo: 'Add a photo of the product first.',
      text: 'Describe the product in a few words.',
      marketplace: 'Choose at least one marketplace.',
    },
  },
  progress: 'Checking the market…',
  stages: {
    identifying: 'Identifying the product',
    searching: 'Finding comparable products',
    pricing: 'Reading their prices',
  },
  notRecognizedTitle: 'Which product is it?',
  changeProduct: 'Change photo or text',
  searchedAsTyped:
    "The AI wasn't available, so we searched your words as typed, without translating them.",
  aiEstimateOnly:
    'Demand and prices are AI estimates, not Amazon data. Fees come from our rate tables.',
  linkSeller: 'Link your seller account to get real sales ranks, prices and comparable products.',
  overview: 'Price and demand by marketplace',
  priceAndFees: '{{price}} · fees {{fees}}',
  statuses: { failed: "Amazon didn't answer", noMatches: 'No comparable products' },
  noMatches:
    '{{domain}} has nothing for “{{searchTerm}}”. That may be a gap in the market, or try a more general description.',
  searchTerm: 'Search term: {{searchTerm}}',
  demand: {
    levels: { low: 'Low demand', medium: 'Medium demand', high: 'High demand' },
    shortLevels: { low: 'Low', medium: 'Medium', high: 'High' },
    basis:
      'The middle sales rank of {{productCount}} comparable products is {{medianRank, number}} in {{department}}.',
    scale:
      "Our rule of thumb here: high up to rank {{maxHighRank, number}}, medium up to {{maxMediumRank, number}}. Amazon doesn't publish units sold.",
    aiBasis: 'Estimated by AI, without sales ranks.',
    unknown: 'Too few comparable products have a sales rank to rate demand.',
  },
  prices: {
    title: 'Price band',
    low: 'Lower',
    typical: 'Typical',
    high: 'Upper',
    basis_one: 'From only {{count}} comparable offer, with VAT and delivery.',
    basis_other: 'The middle half of {{count}} comparable offers, with VAT and delivery.',
    aiBasis: 'Estimated by AI, with VAT.',
    noneTitle: 'No prices',
    none: 'Amazon gave no prices for these products. Open a few of them, or check again in a minute.',
  },
  netProceeds: 'Left for cost and profit',
  feeBasis:
    'FBA estimate for {{category}}, {{dimensions}} cm, {{weightG, number}} g, at the rates on the day of this check.',
  noFees:
    'We lack a rate or the package size to estimate fees here. The calculator asks you for what is missing.',
  openFees: 'Work out my profit',
  comparables: 'Comparable products',
  rank: 'No. {{rank, number}}',
  copy: {
    prices: 'Typical price: {{typical}} ({{low}} to {{high}})',
    fees: 'Estimated Amazon fees with FBA: {{fees}}',
  },
  errors: {
    marketProductNotRecognized:
      "We couldn't make out a product. Use a clearer photo, or name it in a few words.",
  },
};
