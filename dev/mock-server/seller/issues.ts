import { languageSchema, type Language } from '@shelfgrade/core/marketplaces';

interface IssueDefinition {
  code: string;
  severity: 'ERROR' | 'WARNING';
  attributeNames?: string[];
  categories: string[];
  enforcements?: { actions: { action: string }[]; exemption: { status: string } };
  messages: Record<Language, string>;
}

function createEnforcements(
  action: string,
  status = 'NOT_EXEMPT',
): IssueDefinition['enforcements'] {
  return { actions: [{ action }], exemption: { status } };
}

const ISSUES = {
  missingMainImage: {
    code: '18320',
    severity: 'ERROR',
    attributeNames: ['main_product_image_locator'],
    categories: ['MISSING_IMAGE'],
    enforcements: createEnforcements('SEARCH_SUPPRESSED'),
    messages: {
      en: 'The main image is missing or incorrect. Submit a compliant image to lift the suppression.',
      de: 'Das Hauptbild fehlt oder ist fehlerhaft. Reichen Sie ein konformes Bild ein, damit das Angebot wieder erscheint.',
      fr: 'L’image principale est manquante ou incorrecte. Envoyez une image conforme pour que l’offre réapparaisse.',
    },
  },
  missingProduct: {
    code: '13013',
    severity: 'ERROR',
    categories: [],
    enforcements: createEnforcements('LISTING_SUPPRESSED'),
    messages: {
      en: 'Your offer cannot be added because the product is not in the catalogue.',
      de: 'Ihr Angebot kann nicht hinzugefügt werden, da das Produkt nicht im Katalog ist.',
      fr: 'Votre offre ne peut pas être ajoutée, car le produit ne figure pas au catalogue.',
    },
  },
  exemptImage: {
    code: '18027',
    severity: 'WARNING',
    attributeNames: ['other_product_image_locator_2'],
    categories: ['INVALID_IMAGE'],
    enforcements: createEnforcements('SEARCH_SUPPRESSED', 'EXEMPT'),
    messages: {
      en: 'An image has text, a logo or a watermark that is not permitted for this product type.',
      de: 'Ein Bild enthält Text, ein Logo oder ein Wasserzeichen, was für diesen Produkttyp nicht erlaubt ist.',
      fr: 'Une image comporte du texte, un logo ou un filigrane non autorisé pour ce type de produit.',
    },
  },
  missingManufacturer: {
    code: '100527',
    severity: 'ERROR',
    attributeNames: ['gpsr_manufacturer_reference'],
    categories: ['MISSING_ATTRIBUTE'],
    messages: {
      en: 'The manufacturer’s contact details required by the General Product Safety Regulation are missing.',
      de: 'Die Kontaktdaten des Herstellers gemäß der Verordnung über die allgemeine Produktsicherheit fehlen.',
      fr: 'Les coordonnées du fabricant exigées par le règlement sur la sécurité générale des produits sont manquantes.',
    },
  },
  rejectedBullet: {
    code: '99300',
    severity: 'ERROR',
    attributeNames: ['bullet_point'],
    categories: ['INVALID_ATTRIBUTE'],
    enforcements: createEnforcements('ATTRIBUTE_SUPPRESSED'),
    messages: {
      en: 'A bullet point contains an external link and is not shown.',
      de: 'Ein Aufzählungspunkt enthält einen externen Link und wird nicht angezeigt.',
      fr: 'Une puce contient un lien externe et n’est pas affichée.',
    },
  },
  missingIngredients: {
    code: '18448',
    severity: 'WARNING',
    attributeNames: ['ingredients'],
    categories: ['MISSING_ATTRIBUTE'],
    messages: {
      en: 'Your listing lacks an attribute that customers look for: ingredients.',
      de: 'In Ihrem Angebot fehlt ein Attribut, nach dem Kunden suchen: Inhaltsstoffe.',
      fr: 'Il manque à votre offre un attribut que les clients recherchent : ingrédients.',
    },
  },
} satisfies Record<string, IssueDefinition>;

export type IssueId = keyof typeof ISSUES;

export function createIssue(issueId: IssueId, issueLocale: string): object {
  const { messages, ...issue } = ISSUES[issueId];
  return { ...issue, message: messages[languageSchema.catch('en').parse(issueLocale.slice(0, 2))] };
}
