const LABELS = {
  title:
    'title|product title|product name|item[ _]name|titel|produkttitel|produktname|artikelname|titre|titre du produit|nom du produit',
  brand: 'brand|brand[ _]name|marke|markenname|marque',
  highlights: '(?:item |artikel-?)?highlights|title_differentiation|points forts(?: de l.article)?',
  bullets:
    'bullets?|bullet[ _-]?points?|(?:key )?(?:product )?features|about this item|aufzählungspunkte?|stichpunkte?|(?:produkt)?merkmale|info zu diesem artikel|puces?|points? clés?|caractéristiques|[àa] propos de cet article',
  description:
    '(?:product[ _])?description|(?:produkt|artikel)?beschreibung(?:en)?|descriptions? (?:du )?produit',
  searchTerms:
    '(?:backend[ -])?(?:search[ _]terms|keywords|suchbegriffe)|generic[ _]keywords?|(?:allgemeine )?schlüsselwörter|termes de recherche|mots[ -]clés',
};
type FieldName = keyof typeof LABELS;
const FIELD_NAMES: FieldName[] = [
  'title',
  'brand',
  'highlights',
  'bullets',
  'description',
  'searchTerms',
];

/** Matches "Title:", "## Title", "**Bullet 2 (180 characters):** text" and a spreadsheet row. */
const LABEL_PATTERNS = FIELD_NAMES.map((name) => ({
  name,
  pattern: new RegExp(
    `^(?:#{1,4} )?(?:\\*\\*)?(?:${LABELS[name]}) ?#?(\\d{1,2})? ?(?:\\([^)]{0,40}\\))?(?:\\*\\*)? ?(?:[:\\t]|[–—-] |$)(?:\\*\\*)?`,
    'i',
  ),
}));

/** Headings and links that follow the bullet points or the description on a product page. */
const PAGE_SECTION_PATTERN = new RegExp(
  `^(?:› ?)?(?:${[
    'see more(?: product details)?|show (?:more|less)|report an issue with this product.*|product (?:information|details)|important information|technical details|from the (?:manufacturer|brand)|frequently bought together|customer reviews|products related to this item|looking for specific info\\?|safety and product resources',
    'weitere produktdetails|(?:mehr|weniger) anzeigen|ein problem mit diesem produkt.*|produktinformation(?:en)?|produktdetails|wichtige informationen|wird oft zusammen gekauft|kundenrezensionen|verwandte produkte zu diesem artikel|such(?:st du|en sie) (?:nach )?bestimmten? informationen\\?|sicherheits- und produktressourcen',
    'voir plus(?: de détails)?|afficher (?:plus|moins)|signaler un problème avec ce produit.*|(?:informations|détails) sur le produit|informations importantes|produits fréquemment achetés ensemble|commentaires client|produits liés à cet article|vous recherchez des informations spécifiques ?\\?',
  ].join('|')})$|^›$`,
  'i',
);

/** `unlabelled` holds the lines that belong to no label. Empty lines are kept. */
type Sections = Partial<Record<FieldName | 'unlabelled', string[]>>;

interface Label {
  name: FieldName;
  isNumbered: boolean;
  /** The text after the label, on the same line. */
  value: string;
}

function parseLabel(line: string): Label | undefined {
  for (const { name, pattern } of LABEL_PATTERNS) {
    const match = pattern.exec(line);
    if (match) {
      return {
        name,
        isNumbered: match[1] !== undefined,
        value: line.slice(match[0].length).trim(),
      };
    }
  }
  return undefined;
}

export function hasTitleLabel(lines: string[]): boolean {
  return lines.some((line) => parseLabel(line)?.name === 'title');
}

interface ParserState {
  sections: Sections;
  /** Undefined inside a part of a page that is not listing text. */
  currentName: keyof Sections | undefined;
  isPage: boolean;
}

/** False where the words of a label are content, such as the bullet point "Features: a sealed lid". */
function isSectionStart(
  { name, isNumbered, value }: Label,
  { sections, currentName, isPage }: ParserState,
): boolean {
  if (isNumbered) {
    return true;
  }
  const isPageTableRow = isPage && value !== '' && name !== 'searchTerms';
  if (sections[name] || isPageTableRow) {
    return false;
  }
  if (name === 'bullets') {
    const hasUnlabelledBullets = (sections.unlabelled ?? []).filter(Boolean).length > 1;
    return value === '' && !(currentName === 'description' && hasUnlabelledBullets);
  }
  const isInsideText =
    (currentName === 'bullets' || currentName === 'description') &&
    sections[currentName]?.at(-1) !== '';
  const isFirstLine = currentName === 'bullets' && !sections.bullets?.some(Boolean);
  return name !== 'brand' || !(isInsideText || isFirstLine);
}

/** Groups `lines` under their field labels. */
export function splitSections(lines: string[], isPage: boolean): Sections {
  const defaultName = isPage ? undefined : 'unlabelled';
  const sections: Sections = {};
  const state: ParserState = { sections, currentName: defaultName, isPage };

  for (const line of lines) {
    let text = line;
    const label = parseLabel(line);
    if (label && isSectionStart(label, state)) {
      state.currentName = label.name;
      text = label.value;
      // Unlabelled lines above a labelled title are the document's own heading.
      if (label.name === 'title') {
        sections.unlabelled = [];
      }
    } else if ((isPage || state.currentName === 'bullets') && PAGE_SECTION_PATTERN.test(line)) {
      state.currentName = undefined;
    }
    if (state.currentName) {
      (sections[state.currentName] ??= []).push(text);
    }
    if (text !== '' && (state.currentName === 'title' || state.currentName === 'brand')) {
      state.currentName = defaultName;
    }
  }
  return sections;
}
