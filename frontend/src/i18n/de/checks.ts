import type { checks as english } from '../en/checks';

export const checks: typeof english = {
  product: {
    label: 'ASIN oder Produktlink',
    notFound: 'Keine Produkt-ID gefunden',
    clear: 'Leeren',
    emptyClipboard: 'Es gibt keinen Text zum Einfügen. Kopieren Sie ihn zuerst.',
  },
  errors: {
    shortLinkUnresolved:
      'Hinter diesem Kurzlink wurde keine Produkt-ID gefunden. Öffnen Sie ihn und kopieren Sie die ASIN oder die vollständige Adresse.',
  },
};
