export const alerts = {
  title: 'Alerts',
  checked: 'Checked {{age}}',
  checkedPartly: 'Partly checked {{age}}',
  outageTitle: "We can't check your offers",
  outageMessage: 'No check has succeeded for over an hour, so alerts may be late. We keep trying.',
  filter: 'Type of alert',
  allTypes: 'All alerts',
  types: {
    suppressed: 'Suppressed',
    outOfStock: 'Out of stock',
    buyBoxLost: 'Buy Box lost',
    rankDrop: 'Off page 1',
    jobDone: 'Results',
  },
  titles: {
    suppressed: 'Offer suppressed',
    searchSuppressed: 'Hidden from search',
    outOfStock: 'Top seller out of stock',
    buyBoxLost: 'Buy Box lost',
    rankDrop: 'Dropped off page 1',
    jobDone: 'Your result is ready',
    jobFailed: "A task didn't finish",
  },
  summary: '{{product}}: {{cause}}',
  causes: {
    noStock: 'No units are left.',
    inbound_one: 'No units are left, and {{count, number}} is on the way.',
    inbound_other: 'No units are left, and {{count, number}} are on the way.',
    lowerPrice: 'Another offer is {{difference}} below your {{ownPrice}}.',
    notCheaper: "Another offer has it, although it isn't below your {{ownPrice}}.",
    otherWinner: 'Another offer has it.',
    noWinner: 'Amazon features no offer for this product.',
    rankDrop:
      'No longer in the first {{pageSize}} catalogue results for “{{term}}”. It was number {{position}}.',
  },
  resolutions: {
    suppressed: 'Amazon shows the offer again.',
    outOfStock: 'It is back in stock.',
    buyBoxLost: 'You have the Buy Box again.',
    rankDrop: 'Back on page 1 for “{{term}}”.',
    offerRemoved: 'The offer is no longer in your account.',
    termRemoved: 'You stopped tracking “{{term}}”.',
  },
  usualSales: 'Usually sells {{sales}} a day',
  actions: {
    suppressed: 'Fix listing',
    outOfStock: 'Plan reorder',
    buyBoxLost: 'See margin',
    rankDrop: 'Check terms',
    jobDone: 'Open',
    details: 'See steps',
  },
  resolved: 'Resolved',
  handled: 'Handled',
  dismiss: 'Dismiss',
  markHandled: 'Mark as handled',
  markedHandled: 'Marked as handled',
  restore: 'Restore',
  restored: 'The alert is back on Home.',
  swipeHint: "Swipe an alert to the left once you've handled it.",
  allClear: 'Nothing needs you right now',
  noAlerts: 'No open alerts',
  phases: {
    unlinked:
      'With a linked seller account, we check your offers every 10 minutes and tell you here when one stops selling.',
    starting: "We're checking your offers for the first time.",
    watching: 'We check visibility, stock and the Buy Box every 10 minutes.',
    outage: 'New alerts will appear once a check succeeds.',
    stopped: 'Watching has stopped. Link your seller account again to resume it.',
  },
  detail: {
    title: 'Alert',
    noAsin: 'Amazon gives no ASIN for this offer.',
    salesBasis: 'The average of the last 30 days.',
    evidence: 'What we found',
    lastSeen: 'Confirmed {{age}}',
    ownPrice: 'Your price with delivery',
    winnerPrice: 'Buy Box price',
    dailyRevenue: 'Usual daily sales',
    dailyUnits: 'Usual units a day',
    steps: 'How to fix it',
    openSellerCentral: 'Open Seller Central',
    timeline: 'Timeline',
  },
  steps: {
    awaitReview:
      'Save the change in Seller Central. Amazon can take up to a day to show the offer again, and this alert then reads “Resolved”.',
    openCase:
      "If it stays suppressed, open a case with Seller Support and quote Amazon's message and the SKU.",
    trackInbound: 'Check when your inbound shipment is due, and chase it if it is late.',
    restock: 'Send in new stock, or correct the quantity if you still have units.',
    bridgeGap:
      'Postpone deals and coupons until it is back. If you have units of your own, ship them yourself in the meantime.',
    planReorder: 'Work out your reorder point, so that the next order arrives in time.',
    checkMargin: 'Before you lower your price, check the profit that would be left.',
    compareDelivery: 'Compare delivery times. A faster or Prime offer can win at a higher price.',
    checkOtherSeller:
      'If this is your own brand, check who the other seller is and whether their goods are genuine.',
    compareOtherShops:
      'Compare your price with other shops and with your recent prices. Amazon withholds the Buy Box when it finds a price too high.',
    checkAccountHealth:
      'Check in Seller Central that your account is healthy and the offer is eligible.',
    runIndexCheck:
      'Run the index check to see whether the term still finds your product further down.',
    placeTerm:
      'Make sure that the term is still in your title, bullet points or backend search terms.',
    checkSalesDrivers:
      'Look for what slowed your sales: a higher price, a stock gap, a paused ad or new critical reviews.',
  },
  events: {
    raised: 'Problem found',
    resolved: 'Resolved',
    removed: 'No longer watched',
    dismissed: 'Marked as handled',
    restored: 'Restored',
  },
  handledList: {
    title: 'Handled alerts',
    emptyTitle: 'Nothing handled yet',
    emptyMessage:
      'Alerts that you swipe away are kept here, so you can look them up or restore them.',
    emptyAction: 'See open alerts',
  },
  terms: {
    title: 'Tracked search terms',
    field: 'Search term',
    invalidTerm: 'Enter a search term of up to {{limit}} characters.',
    productRequired: 'Choose the product that this term should find.',
    track: 'Track',
    tracked: 'Tracked',
    startTracking: 'Track “{{term}}”',
    stopTracking: 'Stop tracking “{{term}}”',
    listTitle: 'Your terms',
    usage: '{{termCount}} of {{limit}}',
    position: 'Position {{position}}',
    notOnFirstPage: 'Not on page 1',
    notChecked: 'Not checked yet',
    positionNote:
      "Page 1 means the first {{pageSize}} results of Amazon's catalogue search. Shoppers may see another order.",
    linkRequired: 'Link your seller account to be alerted when a search term drops off page 1.',
    emptyTitle: 'No tracked terms',
    emptyMessage:
      'Add a term above. We check it every four hours and alert you when your product drops off page 1.',
  },
  errors: {
    alertRaisedAgain: 'This problem has come back or spread, so the alert stays as it is.',
    trackedTermLimitReached: 'You already track {{limit}} terms. Remove one to add another.',
    termMarketplaceNotLinked:
      "Your seller account doesn't sell on {{domain}}, so terms can't be tracked there.",
    signOutNeedsConnection:
      'Go online to sign out. Otherwise your notifications would keep arriving on this phone.',
  },
};
