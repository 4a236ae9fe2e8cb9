export const reviews = {
  reviewCount_one: '{{count, number}} review',
  reviewCount_other: '{{count, number}} reviews',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  starsOutOfFive: '{{rating}} out of 5 stars',
  quote: '“{{text}}”',
  draftReply: 'Draft a reply',
  editListing: 'Edit listing',
  missingData: 'Nothing to analyse yet',
  linkForProduct:
    "Link your seller account to bring in the listing and Amazon's own review and return topics.",
  import: {
    title: 'Add reviews',
    paste: {
      title: 'Paste reviews',
      description: 'From an Amazon page, or as plain paragraphs',
      label: 'Reviews',
      placeholder: 'Select everything on a review page, copy it and paste it here.',
      hint: 'Several pastes add up. For plain text, leave an empty line between reviews.',
      fromClipboard: 'Paste from clipboard',
      addMore: 'Keep these and add more',
    },
    file: {
      title: 'Import a file',
      description: 'A CSV, TSV, XLSX or JSON export',
      hint: 'Use a CSV, TSV, XLSX or JSON export of up to 5 MB from any review tool. It needs a column with the review text. Stars, title, date and variant are read where it has them.',
      choose: 'Choose a file',
    },
    added_one: '{{count, number}} review added',
    added_other: '{{count, number}} reviews added',
    removed: 'Reviews removed',
    remove: 'Remove {{name}}',
    pasteName: 'Paste {{number}}',
    found: 'Found',
    duplicates: 'Duplicates',
    skipped: 'Skipped',
    notes: {
      duplicates_one: '{{count, number}} repeats another review, which counts once.',
      duplicates_other: '{{count, number}} repeat other reviews, which count once.',
      noText_one: '{{count, number}} skipped: it has no review text.',
      noText_other: '{{count, number}} skipped: they have no review text.',
      tooLong: '{{count, number}} skipped: longer than 20,000 characters.',
      invalidRating: '{{count, number}} skipped: the rating is not between 1 and 5 stars.',
      extraCells:
        '{{count, number}} skipped: more cells than the header has columns. Put text that contains the separator in quotes.',
      incomplete: '{{count, number}} skipped: the paste starts in the middle of a review.',
      unrated_one: '{{count, number}} has no stars and is judged by its words.',
      unrated_other: '{{count, number}} have no stars and are judged by their words.',
      unreadableDates_one:
        '{{count, number}} date is unclear (is 03/04 March or April?) and is left out of the trend. Write it as 2026-04-03.',
      unreadableDates_other:
        '{{count, number}} dates are unclear (is 03/04 March or April?) and are left out of the trend. Write them as 2026-04-03.',
      smallSample: 'Add more if you can: results are dependable from about {{minimum}} reviews.',
    },
    showPreview: 'See how they were read',
    hidePreview: 'Hide the preview',
    productLabel: 'Product (optional)',
    productHint: 'Shows where the listing promises what reviews dispute.',
    invalidProduct: 'Correct the product link or ASIN, or leave that field empty.',
    nameLabel: 'Name of this analysis (optional)',
    privacy: "Reviewers' names are not stored.",
    submit_one: 'Analyse {{count, number}} review',
    submit_other: 'Analyse {{count, number}} reviews',
    submitEmpty: 'Analyse reviews',
  },
  saved: {
    title: 'Saved analyses',
    emptyTitle: 'No analyses yet',
    emptyMessage: 'Add reviews above to see which complaints cost you the most stars.',
  },
  progress: {
    title: 'Reading what buyers wrote…',
    topics: 'Finding the topics',
    advice: 'Working out what to change',
  },
  sections: {
    label: 'Section',
    complaints: 'Complaints',
    praise: 'Praise',
    months: 'Trend',
    variants: 'Variants',
  },
  empty: {
    complaints: {
      title: 'No recurring complaints',
      message: 'Add the one- to three-star reviews to be sure.',
    },
    praise: {
      title: 'No recurring praise',
      message: 'Add the four- and five-star reviews to see what buyers value.',
    },
    months: {
      title: 'No trend yet',
      message:
        'It needs dated reviews from at least two months. Amazon pages and most exports include the date.',
    },
    variants: {
      title: 'No variants to compare',
      message: 'It needs reviews of at least two colours, sizes or styles.',
    },
  },
  analysis: {
    unrated_one: '{{count, number}} review has no stars. It counts towards the topics only.',
    unrated_other: '{{count, number}} reviews have no stars. They count towards the topics only.',
    smallSampleTitle: 'Small sample',
    smallSampleMessage:
      'With fewer than {{minimum}} reviews, a single buyer can shift these figures. Take them as hints.',
    listingNotCompared: 'Not compared with the listing',
    readReviews_one: 'Read this review',
    readReviews_other: 'Read these {{count, number}} reviews',
    effectExplanation:
      "★ is how far a topic's reviews move the average of the reviews you added. A review can raise several topics, so the figures don't add up.",
    monthlyRating: 'Average rating by month',
    fewReviews_one: '{{count}} review, too few to judge',
    fewReviews_other: '{{count}} reviews, too few to judge',
    topComplaint: 'Top complaint: {{name}}',
    allReviewsHint: 'Filter by stars, or start a reply',
    extend: 'Analyse again',
    extendHint: 'Start from these reviews and add more',
    returnReducerHint: 'Set these complaints beside your returns',
  },
  list: {
    all: 'All reviews',
    starFilter: 'Stars',
    anyStars: 'All',
    emptyTitle: 'No matching reviews',
    emptyMessage: 'None of these reviews has that many stars.',
    clearFilter: 'Show all',
  },
  safety: {
    title: 'Safety reports',
    hazards: {
      injury: 'Injury',
      allergy: 'Allergy or skin reaction',
      fire: 'Fire or overheating',
      choking: 'Choking',
    },
    reportCount_one: '{{count, number}} report',
    reportCount_other: '{{count, number}} reports',
    advice:
      'Read each one today and keep a record. If the product may be unsafe, pause the offer and tell your supplier, Amazon and your product safety authority.',
    read: 'Read the reports',
  },
  withoutAi: {
    title: 'Made without AI',
    unavailable:
      "The AI wasn't answering. The figures are complete, but topics may be untranslated or listed twice, and the advice is standard.",
    quotaExceeded:
      "Today's AI requests are used up. The figures are complete, but topics may be untranslated or listed twice, and the advice is standard.",
  },
  amazon: {
    formTitle: "Or get Amazon's topics for a product",
    formHint: 'Amazon shares topics and excerpts, but no full reviews.',
    submit: 'Show topics',
    mentionCount_one: '{{count, number}} mention',
    mentionCount_other: '{{count, number}} mentions',
    share: '{{percent}} of reviews',
    trend: 'Share of reviews by month',
    basis:
      "Amazon's data for {{start}} to {{end}}, in order of effect on the rating. Percentages are the share of reviews that mention a topic.",
    goDeeper: 'See stars, variants and every review',
  },
  returns: {
    introduction:
      'Find out why buyers send it back and what to change. Use one source or combine them.',
    productLabel: "Amazon's return topics",
    categoryNote:
      "Amazon reports return topics for the product's whole category, not for the product alone.",
    analysisLabel: 'Saved review analysis',
    noAnalysis: 'None',
    reasonsLabel: 'Your return reasons',
    reasonsPlaceholder: '3x too small\nLid leaks\nNOT_AS_DESCRIBED',
    reasonsHint: "One reason a line, or the rows of Seller Central's returns report.",
    sourceRequired: 'Enter a product, choose an analysis or paste return reasons.',
    submit: 'Find the causes',
    pasteReasons: 'Paste your return reasons',
    changes: 'Changes to make',
    areas: { listing: 'Listing', product: 'Product', packaging: 'Packaging' },
    basis: 'Based on: {{sources}}',
    categorySource: "Amazon's return topics for {{name}}",
    withoutAmazon: "Without Amazon's return topics",
    causes: 'Causes',
    otherReasons: 'Other reasons',
    returnCount_one: '{{count, number}} return',
    returnCount_other: '{{count, number}} returns',
    categoryShare: '{{percent}} of category returns',
  },
  deletion: {
    action: 'Delete this analysis',
    title: 'Delete this analysis?',
    message: 'The result and any reviews saved with it are removed for good.',
    done: 'Analysis deleted',
  },
  promises: {
    title: 'Your title says “{{text}}”.',
    highlights: 'Your highlights say “{{text}}”.',
    bullets: 'A bullet point says “{{text}}”.',
    description: 'Your description says “{{text}}”.',
  },
  actionAreas: {
    listing: 'Change the listing',
    product: 'Change the product',
    packaging: 'Change the packaging',
  },
  advice: {
    effectiveness:
      'Say exactly what it does, under which conditions and how soon. Remove results that most buyers will not get.',
    durability:
      'Send your supplier these quotes and a failed unit. Have the weak part strengthened and tested before each shipment.',
    quality:
      'Compare current stock with your approved sample, and agree an inspection before the next shipment.',
    leaks:
      'Have the seal and closure tested filled and upside down, and ask your supplier for a tighter fit.',
    smell:
      'Check units from several batches and ask your supplier about materials and storage. Describe any smell that is normal.',
    taste:
      'Taste units from several batches, check materials and storage, and describe the taste plainly.',
    texture:
      'Compare batches with your sample. Show the texture in a photo and say how much to use.',
    skinReaction:
      'Have your safety assessor review the formula or material, and list allergens and precautions.',
    ingredients:
      'Give the full, current list of ingredients in the text and in a photo, and say when it changed.',
    size: 'Add an image with exact measurements and a familiar object for scale. Say what it does and does not fit.',
    weight: 'State the weight in a bullet point and compare it with something familiar.',
    colour:
      'Photograph each colour in daylight without filters, and say how to keep it from fading.',
    design: 'Show every side and the details that buyers object to, so that nothing is a surprise.',
    comfort:
      'Find the spots that buyers describe, and ask your supplier to change the shape or padding there.',
    noise:
      'Measure the noise of several units, have loose parts fixed, and state the level in decibels.',
    stability:
      'Ask your supplier for a firmer base, grip or fixing, and name the surfaces that it suits.',
    easeOfUse: 'Show the step that buyers struggle with in an image or a short video.',
    setup: 'Put an illustrated quick-start sheet on top in the box, and label the parts.',
    instructions:
      "Rewrite the instructions with pictures, in each marketplace's language, and try them on someone new.",
    cleaning: 'Say how to clean it and what must stay out of the dishwasher or washing machine.',
    compatibility:
      'List the models that it works with, and the common ones that it does not, in the first bullet point.',
    price:
      'Show what buyers get for the money: quantity, materials and what is included. Then compare your price with similar offers.',
    description:
      'Hold a unit from current stock beside your images and text, and correct every difference.',
    authenticity: 'Add a tamper seal and a batch code, and check who else sells on your listing.',
    missingParts: 'Add a contents list and have each box weighed before it is sealed.',
    damage:
      'Use a stronger box with padding and a seal, and drop-test it. Check that returned units are not resold as new.',
    packaging:
      'Order one as a buyer would and see how it arrives. Strengthen or simplify the packaging where it fails.',
    delivery:
      'Set a handling time that you always meet, and compare carriers or use FBA for this offer.',
    service:
      'Enclose a card that explains the warranty and how to reach you through Amazon, and answer within 24 hours.',
    changedMind:
      'Make variants easy to tell apart, and say in the first bullet point who the product is for.',
    other:
      'Check “{{label}}” on a unit from current stock, and go through these quotes with your supplier.',
  },
  errors: {
    tooManyReviews:
      'That is {{reviewCount, number}} reviews. One analysis takes up to {{limit, number}}, so leave some out.',
    reviewsTooLarge: 'These reviews are more than 5 MB of text. Remove a paste or file.',
    reviewFileTooLarge: 'This file is larger than 5 MB. Export fewer reviews or columns.',
    reviewWorkbookTooLarge:
      'This workbook holds more than 50 MB of data. Save only the sheet with the reviews, as CSV.',
    reviewFileEmpty: 'This file has no reviews in it.',
    reviewFileUnsupported:
      "This kind of file can't be read. Save it as CSV, TSV, XLSX or JSON, or paste its text.",
    reviewFileNotUtf8:
      "This file isn't UTF-8 text. Save it as “CSV UTF-8” or XLSX and choose it again.",
    reviewFileDamaged:
      "This isn't a valid {{format}} file. It may be cut off, edited by hand or password-protected. Export it again.",
    reviewFileUnclosedQuote:
      'A quotation mark in row {{rowNumber}} is never closed. Correct it, or export the file again.',
    reviewFileWithoutTextColumn:
      'No column with the review text was found. Give that column the heading “Review”.',
    reviewFileNotOpened:
      "This file couldn't be opened. If it is in cloud storage, download it to your phone first.",
    noReviewTopics:
      'Amazon has no review topics for this product. It has them only for products with many reviews in the UK, Germany, France, Italy and Spain. Add the reviews yourself instead.',
    noReturnTopics: "Amazon has no return topics for this product's category on this marketplace.",
    noReturnCauses: 'There are no complaints or return reasons in what you chose.',
  },
};
