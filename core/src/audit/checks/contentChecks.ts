import { anyOf, compilePhrase, findPhrases, findSpans, foldText } from '../../text';
import { removeWording } from '../edits/removeWording';
import type { RuleId } from '../rules';
import { createSpanCheck, VISIBLE_FIELDS, type RuleCheck } from './ruleCheck';

const CONTACT_DETAILS = compilePhrase(
  anyOf`
  [\w.+-]{1,64}@[\w-]{1,63}(?:\.\w{2,12}){1,3},
  (?:tel|telephone|telefon|phone number|hotline|helpline|whatsapp|call us(?: on| at)?|appelez(?: nous)?(?: au)?)\.?:? ?\+?\d(?:[\s./()-]{0,2}\d){7,14},
  \+[1-9]\d(?:[\s./()-]{0,2}\d){8,12}, 0[1-9](?:[\s.]\d\d){4}, 0[1-9]\d{1,3}[\s/-]\d{3,4}\s?\d{3,4}`,
  'g',
);
/** A bare domain must be lower case: "sec.De plus" is a missing space. */
const LINK =
  /(?:https?:\/\/|[wW]{3}\.)[^\s<>"]{0,200}[\w/]|(?<![\w@.-])[\w-]{3,63}\.(?:com|co\.uk|org|(?:de|fr|eu|net|shop)(?![ '’]\w))(?![\p{L}\d@-])/gu;
const PRICE =
  /[€£$] ?\d{1,5}(?:[.,]\d{1,3})?|(?<![\w.,])\d{1,5}(?:[.,]\d{1,2})? ?(?:[€£]|(?:EUR|GBP|SEK|PLN|[Ee]uros?)\b|zł)/g;
/** Products that hold, count or imitate money name amounts that are not their price. */
const MONEY_PRODUCT = compilePhrase(
  anyOf`coins?, \w*münz\w*, monnaie, money, tirelire, spardose, gift card, sim card, prepaid, gutschein\w*, carte cadeau, trolley token, einkaufswagen\w*, jetons?`,
);
const AVAILABILITY = compilePhrase(
  anyOf`
  (?:back )?in stock(?! pot), out of stock, (?:ships?|dispatched|delivered) (?:with)?in \d+(?:-\d+)? (?:working |business )?(?:hours|days), ready to ship, only \d+ left, pre ?order now,
  auf lager, sofort (?:lieferbar|versandfertig), (?:versand|lieferung) (?:innerhalb|in|binnen) (?:von )?\d+(?:-\d+)? ?(?:h|stunden|(?:werk)?tagen), lieferzeit,
  en stock, rupture de stock, (?:expédiée?|expédition|livrée?|livraison) (?:en|sous) \d+ ?(?:h|heures|jours)`,
  'g',
);
const TESTIMONIAL = compilePhrase(
  anyOf`
  (?:our )?(?:customers|buyers|reviewers) (?:say|rave|tell us), (?:\d[\d,.]{2,8}\+?|thousands of|millions of) (?:happy|satisfied) customers, (?:5|five) star (?:reviews|ratings), rated \d(?:\.\d)? (?:stars|out of 5),
  (?:unsere )?kunden (?:sagen|berichten|schwärmen), (?:\d[\d.]{2,8}\+?|tausende\w?) (?:von )?(?:zufriedene|begeisterte|glückliche)\w? kunden, kundenstimmen?, (?:5|fünf) sterne bewertungen,
  nos clients (?:disent|témoignent|en parlent), (?:\d[\d\s.]{2,8}|milliers de )clients satisfaits, témoignages? (?:de )?clients?, notée? \d(?:[.,]\d)? ?(?:étoiles|sur 5|/5)`,
  'g',
);
const REVIEW_REQUEST = compilePhrase(
  anyOf`
  (?:leave|write|post|give) (?:us )?(?:an? |your )?(?:positive |good |honest |(?:5|five) star )?(?:review|rating), (?:leave|give) us (?:a |your )?(?:positive )?(?:feedback|(?:5|five) stars), (?:rate|review) us, leave (?:a )?(?:positive|negative) feedback,
  bewerten? (?:sie )?uns(?:er produkt)?, (?:hinterlass|schreib|geb)\w* (?:sie )?(?:uns )?(?:gerne? |bitte )?eine (?:positive |gute |5 sterne )?(?:bewertung|rezension), (?:über|auf) (?:ihre|deine|eine) (?:positive )?(?:bewertung|rezension),
  (?:laiss|donn|post)e[rz](?: nous)? (?:un|une|votre) (?:avis|commentaire|évaluation), (?:notez|évaluez) nous`,
  'g',
);

function createPhraseCheck(ruleId: RuleId, pattern: RegExp): RuleCheck {
  return createSpanCheck({
    ruleId,
    fields: VISIBLE_FIELDS,
    findQuotes: ({ text, foldedText }) => findPhrases(text, pattern, foldedText),
    fixText: removeWording,
  });
}

/** What Amazon bans from every visible field. */
export const CONTENT_CHECKS: RuleCheck[] = [
  {
    ruleId: 'wrongLanguage',
    fields: VISIBLE_FIELDS,
    findViolation: ({ isInWrongLanguage }) => isInWrongLanguage && {},
  },
  createPhraseCheck('contactDetails', CONTACT_DETAILS),
  createSpanCheck({
    ruleId: 'externalLink',
    fields: VISIBLE_FIELDS,
    findQuotes: ({ text }, { listing }) =>
      findSpans(text, LINK).filter((link) => foldText(link.text) !== foldText(listing.brand ?? '')),
    fixText: removeWording,
  }),
  createSpanCheck({
    ruleId: 'priceMention',
    fields: VISIBLE_FIELDS,
    findQuotes: ({ text }, { listing }) => {
      const prices = findSpans(text, PRICE);
      return prices.length > 0 && MONEY_PRODUCT.test(foldText(listing.title)) ? [] : prices;
    },
    fixText: removeWording,
  }),
  createPhraseCheck('availabilityMention', AVAILABILITY),
  createPhraseCheck('testimonial', TESTIMONIAL),
  createPhraseCheck('reviewRequest', REVIEW_REQUEST),
];
