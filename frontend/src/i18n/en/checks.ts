export const checks = {
  product: {
    label: 'ASIN or product link',
    notFound: 'No product ID found',
    clear: 'Clear',
    emptyClipboard: 'There is no text to paste. Copy it first.',
  },
  errors: {
    shortLinkUnresolved:
      'No product ID found behind this short link. Open it and copy the ASIN or the full address.',
  },
};
