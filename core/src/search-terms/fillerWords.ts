import type { Language } from '../marketplaces';
import { createStemTest, createWordSet, foldText } from '../text';

/** Sales and packaging vocabulary, which shoppers do not search for. */
const FILLER_WORDS: Record<Language, string> = {
  en: `
    premium quality high perfect ideal great good excellent super ultra extra deluxe luxury professional upgraded improved original genuine official
    easy easily use used make made keep help provide include come allow ensure offer need want get give take feature design designed product item
    brand pack piece pcs count size sized colour color inch inches one two three four five six every well will enough even much many
    suitable please just like time day year way long lasting durable material package customer service free non anti pro plus max version edition
    model series style type small medium large big approx etc per via fit fits compatible enjoy love look feel work choice variety different various
    ounce pound gram litre liter feet pair buy expensive exclusive authentic renewed first little favorite favourite maximum enhanced advanced ultimate elite
    special unique listed grade formula add like right sure complete full low rated required equivalent versatile always multi inside
    superior convenient assorted standard total option available approximately`,
  de: `
    premium qualität hochwertig perfekt ideal optimal gut super ultra extra luxus profi professionell verbessert original echt einfach leicht
    verwenden verwendung anwendung machen hilft bietet sorgt enthält inkl inklusive produkt artikel marke pack packung stück größe farbe zoll
    zwei drei vier fünf geeignet bitte zeit tag jahr monat lang langlebig material lieferumfang kunde service frei anti pro plus max version
    modell serie klein mittel groß dank besonders zudem sowohl bereits mehr hoch hohe kompatibel passend liter gramm paar made for and with
    schnell zuverlässig speziell formel wirkung einzigartig zieht hält passt lässt bleibt wirkt kommt hersteller praktisch täglich inhalt inhaltsstoffe`,
  fr: `
    premium qualité haute haut parfait idéal optimal bon bonne super ultra extra luxe professionnel amélioré original véritable facile facilement
    utiliser utilisation usage faire fait aide offre permet contient inclus produit article marque lot pack pièce taille couleur pouces deux trois
    quatre cinq convient adapté temps jour ans mois long longue durée durable matériau client service non anti pro max version modèle série petit moyen
    grand grâce également ainsi aussi bien être peut jusqu compatible litre gramme paire base type conçu après avant
    formule origine puissant expert spécial unique garde reste laisse ingrédients quotidien pratique fabriqué`,
};

const hasFillerStem = createStemTest(FILLER_WORDS);
/** Matched as written, because their stems are those of search words: "nettoie", "nettoyant". */
const BENEFIT_VERBS = createWordSet(`
  protects prevents reduces nourishes soothes hydrates moisturizes moisturises cleans holds supports absorbs
  schützt schützen pflegt pflegen beruhigt spendet reinigt stärkt nährt repariert reduziert unterstützt verhindert
  nettoie apaise protège nourrit répare hydrate adoucit réduit renforce raffermit`);

export function isFillerWord(word: string, language: Language | undefined): boolean {
  return hasFillerStem(word, language) || BENEFIT_VERBS.has(foldText(word));
}
