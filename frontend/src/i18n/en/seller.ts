export const seller = {
  allMarketplaces: 'All',
  link: {
    title: 'Seller account',
    cardTitle: 'Know when an offer stops selling',
    cardMessage:
      'Link your Amazon seller account to see your sales, get every offer scored and hear about problems within minutes.',
    assurance:
      'You sign in on Amazon’s own page. Shelfgrade never sees your password and changes nothing unless you allow it.',
    action: 'Link seller account',
    relinkAction: 'Link again',
    renewAction: 'Renew link',
    expiredTitle: 'Your Amazon link has expired',
    revokedTitle: 'Amazon access was withdrawn',
    endedMessage: 'Your offers aren’t being watched, and sales are hidden until you link again.',
    renewalDue: 'Amazon ends this link on {{date}}. Renew it so that watching doesn’t stop.',
    completing: 'Linking your seller account…',
    completed: 'Seller account linked',
    failedTitle: 'Your account wasn’t linked',
    renewalTitle: 'Confirm your Amazon link',
    renewalMessage:
      'Amazon asks for your consent once a year. The seller account will be linked to {{email}}.',
    renewalAction: 'Continue to Amazon',
  },
  home: {
    sales: 'Sales, last 30 days',
    units: 'Units',
    openIssues: 'Open issues',
    changeCaption: 'vs previous 30 days',
    unitCount_one: '{{count, number}} unit',
    unitCount_other: '{{count, number}} units',
    salesChart: 'Sales per day',
    updated: 'Updated {{time}}',
    firstSyncTitle: 'Getting your figures from Amazon',
    firstSyncMessage: 'Sales come first, then your offers. A large account takes a few minutes.',
    syncFailed: 'Amazon isn’t answering, so some figures are old or missing.',
    missingMarketplaces: 'Sales from {{marketplaces}} haven’t arrived yet.',
    noOffersTitle: 'No offers yet',
    noOffersMessage: 'Sales appear here within an hour of your first offer going live on Amazon.',
    offerLimit:
      'You have more than {{limit, number}} offers in: {{marketplaces}}. Amazon lets us watch the first {{limit, number}} by SKU.',
    offerCount_one: '{{count, number}} offer · see what to fix first',
    offerCount_other: '{{count, number}} offers · see what to fix first',
  },
  issues: {
    title: 'Open issues',
    count_one: '{{count, number}} issue reported by Amazon',
    count_other: '{{count, number}} issues reported by Amazon, most urgent first',
    emptyTitle: 'No open issues',
    emptyMessage:
      'Amazon reports no problem with these offers. See which of them could sell better.',
    nextStep: 'Next step',
    statuses: {
      searchSuppressed: 'Hidden from search',
      listingSuppressed: 'Not for sale',
      removed: 'Removed by Amazon',
      error: 'Needs fixing',
      warning: 'Could be better',
      info: 'Note',
    },
    actions: {
      check: 'Fix listing',
      imageStudio: 'Image studio',
      sellerCentral: 'Open Seller Central',
    },
  },
  issueSteps: {
    image:
      'Replace the image in Seller Central. A main image shows only the product, on pure white.',
    text: 'Rewrite the text that Amazon names. The listing check shows which words to change.',
    safety:
      'Add the manufacturer, the responsible person in the EU and safety details under Manage Your Compliance in Seller Central.',
    price: 'Check the price, and its minimum and maximum, under Pricing Health in Seller Central.',
    approval: 'Apply to sell this product in Seller Central. Have a supplier’s invoice ready.',
    missingAttribute: 'Edit the offer in Seller Central and fill in the detail that Amazon names.',
    invalidAttribute: 'Edit the offer in Seller Central and correct the value that Amazon names.',
    other: 'Open Fix Your Products in Seller Central and follow the steps for this SKU.',
  },
  offers: {
    title: 'My offers',
    choose: 'Choose my product',
    search: 'Search title, ASIN or SKU',
    clearSearch: 'Clear search',
    findingFilter: 'Filter by finding',
    anyFinding: 'Any finding',
    count_one: '{{count, number}} product',
    count_other: '{{count, number}} products, most to gain first',
    sales: '{{amount}} in 30 days',
    noSales: 'No sales in 30 days',
    noFindings: 'Nothing to fix',
    moreFindings: '{{finding}} and {{count}} more',
    notInCatalog: 'Not in Amazon’s catalogue',
    provisional: 'First look',
    provisionalNote:
      'A “first look” scores the text and the number of images. Competitors, the main image and reviews follow in the background, or when you open the check.',
    emptyTitle: 'No offers yet',
    emptyMessage: 'Your offers appear here within an hour of going live on Amazon.',
    noMatchTitle: 'No matching offer',
    noMatchMessage: 'Try other words, or remove the filters.',
    clearFilters: 'Show all offers',
    refresh: 'Refresh',
  },
  settings: {
    validUntil: 'Valid until {{date}}',
    notLinked: 'Sales, offer scores and alerts need a link.',
    unlink: 'Unlink seller account',
    unlinkQuestion: 'Unlink your seller account?',
    unlinkExplanation:
      'Watching stops. Shelfgrade erases its access and its copy of your sales, offers, alerts, tracked terms and proposed changes. Nothing changes on Amazon.',
    unlinkAction: 'Unlink',
    unlinkedTitle: 'Unlinked and erased',
    unlinkedMessage:
      'Amazon still lists Shelfgrade as authorised until you disable it in Seller Central.',
    manageApps: 'Manage Your Apps',
  },
  errors: {
    consentRefused:
      'Access wasn’t granted on Amazon’s page. Only the account’s primary user can grant it.',
    consentExpired:
      'This request has expired, or was started from another Shelfgrade account. Please start again.',
    noSupportedMarketplace:
      'This seller account doesn’t sell in the UK or the EU. Sign in to Amazon with your European account.',
  },
};
