export const offerRules = {
  imagesMissing: {
    label: 'No images',
    headline: 'There is no image',
    reason: 'Amazon hides an offer without a main image from search.',
    fix: 'Upload a photo of the product on pure white.',
  },
  imagesTooFew: {
    label: 'Too few images',
    headline_one: 'Only {{count}} image',
    headline_other: 'Only {{count}} images',
    reason: 'Amazon recommends {{limit}} and a video. On a phone, shoppers swipe before they read.',
    fix: 'Show the product in use, its size, a close-up and what is in the box.',
  },
  mainImageTooSmall: {
    label: 'Main image too small',
    headline: 'The main image is only {{size}} px',
    reason: 'Amazon requires at least {{limit}} px on the longest side.',
    fix: 'Upload the original at 1,600 px or more. Do not enlarge this one.',
  },
  mainImageNoZoom: {
    label: 'Main image cannot zoom',
    headline: 'At {{size}} px, the main image cannot be zoomed',
    reason: 'Zoom needs {{limit}} px on the longest side.',
    fix: 'Upload the original at 1,600 px or more.',
  },
  mainImageTooLarge: {
    label: 'Main image too large',
    headline: 'The main image is {{size}} px',
    reason: 'Amazon accepts at most {{limit}} px on the longest side.',
    fix: 'Scale it down to about 3,000 px.',
  },
  mainImageBackground: {
    label: 'Background not white',
    headline: 'The main image is not on pure white',
    reason: 'Amazon requires RGB 255, 255, 255 and may hide the offer from search.',
    fix: 'Cut the product out onto white with the image studio.',
  },
  mainImageFill: {
    label: 'Product too small in image',
    headline: 'The product fills only {{percent}}% of the main image',
    reason: 'Amazon requires {{limit}}%. A small product gets lost in search results.',
    fix: 'Crop the white margin.',
  },
  reviewsNone: {
    label: 'No reviews',
    headline: 'There are no reviews yet',
    reason: 'Most shoppers skip a product without stars.',
    fix: 'Use “Request a Review” on each order, or enrol in Amazon Vine.',
  },
  reviewsTooFew: {
    label: 'Few reviews',
    headline_one: 'Only {{count}} review',
    headline_other: 'Only {{count}} reviews',
    reason: 'Sellers usually wait for {{limit}} before they spend on ads.',
    fix: 'Use “Request a Review” on each order. Never offer anything in return.',
  },
  ratingLow: {
    label: 'Low rating',
    headline: 'The rating is {{rating}} stars',
    reason: 'Below {{limit}} stars, few shoppers buy and ads rarely pay.',
    fix: 'Run a review analysis, then fix the most common complaint in the product or listing.',
  },
  ratingBelowDeals: {
    label: 'Rating too low for deals',
    headline: '{{rating}} stars is too low for deals',
    reason: 'Amazon’s deals usually require {{limit}} stars.',
    fix: 'Run a review analysis, then fix the most common complaint in the product or listing.',
  },
  reviewComplaints: {
    label: 'Recurring complaints',
    headline: 'Reviewers complain about: {{topics}}',
    reason:
      'The most common complaint is in {{percent}}% of reviews, and Amazon shows it to shoppers.',
    fix: 'Fix the cause, or set the right expectation in the bullets and images.',
  },
  gpsrManufacturer: {
    label: 'Manufacturer details missing',
    headline: 'The manufacturer’s details are missing',
    reason:
      'Offers in the EU must show the manufacturer’s name, postal address and e-mail or web address.',
    fix: 'Add them under Safety & Compliance in Seller Central.',
  },
  gpsrResponsiblePerson: {
    label: 'EU responsible person missing',
    headline: 'No responsible person in the EU is named',
    reason: 'One is required when the manufacturer is outside the EU.',
    fix: 'Add their name and address under Safety & Compliance in Seller Central.',
  },
  gpsrSafetyInformation: {
    label: 'Safety information missing',
    headline: 'Warnings and safety information are missing',
    reason: 'Offers in the EU must show them in the local language.',
    fix: 'Upload them under Safety & Compliance, or confirm there that the product needs none.',
  },
};
