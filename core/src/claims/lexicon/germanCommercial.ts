import { anyOf } from '../../text';
import { KNOWN_BRANDS } from './brands';
import { createReplacementPattern, type ClaimPattern } from './types';

const ENDING = '(?:e[mnrs]?)?';
const NUMBER = anyOf`\d{1,4}, ein(?:e[mn]?)?, zwei, drei, vier, fünf, sechs, zehn, zwölf, dreißig`;
const DURATION = anyOf`${NUMBER} ?(?:jahr(?:e[ns]?)?|monat(?:en?|s)?|tage[ns]?|(?:jähr|monat|täg)ig${ENDING}), lebenslang${ENDING}, lebenszeit`;
const ALL = anyOf`100 ?%(?:ige)? ?`;
const TRADEMARK_OPTIONS = {
  notAfter: anyOf`\b(?:kompatibel (?:mit|zu)|(?:passend|ersatz|zubehör) für|original\w*|von|marke)[\s-]`,
  notBefore: anyOf`\s?®`,
};
const TEXTILE = anyOf`socken, handt(?:u|ü)ch, bettw, bettlaken, shirt, unterw, boxer, slips?\b, waschlappen, windel, pyjama, bezug, textil, kleidung, baumwolle, elasthan, atmungsaktiv`;

/** Promotions, guarantees, green claims, trademarks and the cease-and-desist cases. */
export const GERMAN_COMMERCIAL_PATTERNS: ClaimPattern[] = [
  {
    ruleId: 'selfEvidentClaim',
    phrase: anyOf`
      (?:fckw|asbest) ?frei${ENDING}, (?:ohne|frei von) fckw, versichert${ENDING} (?:versand|lieferung|paket), versand (?:ist |erfolgt )?versichert,
      (?:14|vierzehn) ?(?:tage|tägig${ENDING}) (?:widerrufs|rückgabe)recht, (?:(?:2|zwei) jahre|24 monate) (?:gesetzliche )?gewährleistung,
      (?:100 ?% |garantiert )original(?: ?ware)?, rechnung mit ausgewiesener (?:mwst|mehrwertsteuer)`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`
      (?:best|top) ?seller\w*, verkaufsschlager, (?:meist|best)(?:verkauft|gekauft|bewertet)${ENDING}, top (?:bewertet${ENDING}|angebot|preis|qualität), marktführe\w+,
      preisgekrönt${ENDING}, kundenliebling, amazon'?s? (?:choice|tipp), (?:deutschlands|europas) (?:beste|beliebteste)[mnrs]?, weltbeste[mnrs]?,
      (?:versandkosten|porto)frei${ENDING}, (?:gratis|kostenlos${ENDING}|kostenfrei${ENDING}|schnell${ENDING}|blitz|express) ?(?:versand|lieferung), free shipping,
      (?:sonder|aktions|einführungs|spar|vorteils|tiefst|best|knaller|hammer|schnäppchen|angebots)preis\w*, (?:sonder|blitz|tages|aktions|spar|einführungs)angebot\w*,
      im angebot, schnäppchen, (?:mengen)?rabatt\w*, gutscheincode, (?:aus|räumungs|schluss)verkauf, (?:hot |im )?sale, black friday, prime day, preis(?:hit|knaller|reduziert),
      (?:stark|jetzt) reduziert, (?:best|günstigst|niedrigst|unschlagbar|günstig|fair)${ENDING} preis(?:en?)?(?! ?leistung), beste[mnrs]? qualität,
      (?:best|top|unschlagbar|hervorragend|gut|super)${ENDING} preis[\s/-]{0,2}leistung\w*(?: verhältnis)?,
      nur (?:heute|für kurze zeit), solange (?:der )?vorrat reicht, (?:zeitlich )?(?:begrenzt|limitiert|befristet)${ENDING} angebot,
      (?:jetzt|heute|gleich|sofort) (?:noch )?(?:kaufen|bestellen|zugreifen|zuschlagen|sichern|sparen), (?:kaufen?|bestellen?|greifen?|sichern?) (?:sie |dir )?(?:sich )?(?:jetzt|noch heute),
      (?:sparen sie|spare) \d{1,2} ?%(?! (?:energie|strom|wasser|platz)), in den (?:warenkorb|einkaufswagen), (?:\+ ?\d{1,2} )?gratis\w*, kostenlos${ENDING} (?:geschenk|zugabe|probe|e ?book)`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`(?:nr|no)\.? ?1, nummer (?:1|eins), # ?1`,
    notAfter: anyOf`(?:größe|modell|farbe|art|artikel|typ|schritt|teil|salz|band|cas|reg|tipp)\.?:? ?`,
    notBefore: anyOf`[.,/-]\d`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`(?:beste|stärkste)[mnrs]?`,
    partner: anyOf`(?:auf dem|am) markt, (?:auf|bei) amazon, der welt, aller zeiten`,
  },
  {
    ruleId: 'refundGuarantee',
    phrase: anyOf`
      ${ALL}?(?:${DURATION} )?geld ?zurück(?: ?(?:garantie|versprechen))?, ${ALL}?(?:${DURATION} )?(?:kunden)?(?:zufriedenheits|rückgabe|umtausch|rückerstattungs|erfolgs) ?(?:garantie|versprechen),
      qualitäts ?garantie, ${ALL}?(?:zufriedenheit|qualität) (?:ist )?garantiert, garantierte (?:zufriedenheit|qualität), 100 ?%(?:ige)? (?:kunden)?zufriedenheit,
      (?:voll|vollständig|komplett)${ENDING} (?:rück)?erstattung, ${ALL}?rückerstattung, erstatten (?:wir )?(?:ihnen |dir )?(?:den |das |ihr |dein )?(?:vollen )?(?:kaufpreis|betrag|geld),
      kaufpreis (?:zurück|erstattet), (?:risikofrei|risikolos|ohne risiko)${ENDING} (?:testen|kauf\w*|bestellen|ausprobieren), ${DURATION} (?:rückgabe(?:recht)?|probeschlafen), kostenlose rückgabe`,
  },
  {
    ruleId: 'warrantyTerms',
    phrase: anyOf`${DURATION} ?(?:volle |eingeschränkte )?(?:hersteller|produkt|werks|austausch)? ?garantie, (?:hersteller|produkt|werks|nachverkaufs|kundendienst|service|kauf|funktions|haltbarkeits|ersatz)?garantie(?:zeit)?(?::? (?:von )?${DURATION})?`,
    notAfter: anyOf`\b(?:keine|ohne)\s`,
    notBefore: anyOf`\s(?:für|dafür)\b`,
  },
  {
    ruleId: 'carbonNeutralClaim',
    phrase: anyOf`(?:klima|co2|kohlenstoff|treibhausgas|umwelt|plastik) ?(?:neutral|positiv|kompensiert|negativ)\w*, emissionsfrei${ENDING}, netto null`,
  },
  {
    ruleId: 'greenClaimFrance',
    phrase: anyOf`(?:umwelt|öko|eco|natur) ?(?:freundlich|friendly|schonend|verträglich)\w*, (?:biologisch (?:\w+ )?|bio ?)abbaubar\w*`,
    notNear: anyOf`eu ecolabel, eu umweltzeichen, blaue[mnr]? engel`,
  },
  {
    ruleId: 'greenClaimEu',
    phrase: anyOf`
      umwelt(?:bewusst|gerecht|sicher)\w*, (?:klima|ressourcen|riff|korallen|meeres) ?(?:freundlich|schonend)\w*, ökologisch\w*, der umwelt zuliebe, zero waste,
      (?:gut|besser|schonend|sanft|sicher|unbedenklich|unschädlich) (?:für|zur?) (?:\w+ (?:und|&) )?(?:die |den |unsere )?(?:umwelt|planeten|natur),
      (?:schon|schütz)(?:t|en) (?:sie )?(?:\w+ )?(?:die|unsere) umwelt, umwelt (?:zu )?(?:schonen|schützen), umweltschutz\w*, respekt (?:für|vor) (?:\w+ ){0,2}umwelt, biobasiert\w*, kompostierbar\w*,
      (?:öko|eco) ?(?:verpackung|produkt|material)\w*, grüne (?:wahl|alternative)`,
    notBefore: anyOf`\s(?:anbau|land(?:bau|wirtschaft)|gleichgewicht)`,
    notNear: anyOf`eu ecolabel, eu umweltzeichen, blaue[mnr]? engel`,
  },
  {
    ruleId: 'greenClaimEu',
    phrase: anyOf`nachhaltig(?:keit\w*|(?:er|st)?e[mnrs]?), nachhaltig (?:produziert|hergestellt|angebaut|gewonnen|verpackt|gefertigt|bewirtschaftet)${ENDING}`,
    notBefore: anyOf`\s\w*(?:wirkung|schutz|linderung|erfolg|effekt|ergebnis|feuchtigkeit|verbesserung|bekämpfung|abwehr)`,
  },
  // As an adverb, "nachhaltig" usually means "lastingly".
  {
    ruleId: 'greenClaimEu',
    phrase: 'nachhaltig',
    notNear: anyOf`wirk, pfleg(?:t|en), schütz, linder, beruhig, stärk, entfern, bekämpf, vertreib, verbesser, reduzier, beseitig, spende, versorg, regenerier, effektiv`,
  },
  createReplacementPattern(
    'protectedTrademark',
    {
      'i[nm]bus ?schlüssel\\w*': 'Innensechskantschlüssel',
      'i[nm]bus ?schrauben?': 'Innensechskantschrauben',
      'i[nm]bus': 'Innensechskant',
      'thermos ?flaschen?': 'Isolierflasche',
      'thermos ?becher': 'Isolierbecher',
      'thermos(?: ?kannen?)?': 'Isolierkanne',
      '(?:hunde)?frisbees?(?: ?scheiben?)?': 'Wurfscheibe',
      'tempo ?taschentüchern?|tempos': 'Papiertaschentücher',
      'styropor\\w*': 'Polystyrol',
      fön: 'Haartrockner',
      'tesa(?: ?(?:film|band|streifen))?': 'Klebefilm',
      'flip ?flops?': 'Zehentrenner',
      'cross ?fit': 'Functional Training',
    },
    TRADEMARK_OPTIONS,
  ),
  createReplacementPattern(
    'genericTrademark',
    {
      velcro: 'Klettverschluss',
      'teflon ?beschichtung': 'PTFE-Beschichtung',
      'teflon\\w*': 'PTFE',
      'plexiglas\\w*': 'Acrylglas',
      'tupper(?:ware| ?dosen?)?': 'Frischhaltedose',
      'jacuzzis?': 'Whirlpool',
      'ceran ?(?:koch)?feld(?:ern?)?': 'Glaskeramikkochfeld',
      ceran: 'Glaskeramik',
      kärchern: 'mit Hochdruck reinigen',
      'labellos?': 'Lippenpflegestift',
      zewa: 'Küchenpapier',
      'q tips?': 'Wattestäbchen',
      'post its?': 'Haftnotizen',
      'eddings?': 'Permanentmarker',
      'bobby ?cars?': 'Rutschauto',
      'weck ?(?:glas|gläsern?)': 'Einmachglas',
      jenga: 'Wackelturm',
    },
    TRADEMARK_OPTIONS,
  ),
  {
    ruleId: 'brandComparison',
    phrase: anyOf`
      (?:ähnlich(?: wie)?|inspiriert von|(?:besser|günstiger|stärker) als|(?:so gut|genau) wie|vergleichbar mit|alternative zu[mr]?|baugleich (?:mit|zu)|im stil von) ${KNOWN_BRANDS},
      ${KNOWN_BRANDS} ?(?:stil|style|optik|look|ähnlich\w*|dupe|alternative|nachbau|imitat|effekt)`,
  },
  {
    ruleId: 'ceAdvertising',
    phrase: anyOf`ce(?:[\s/,&-]{1,3}(?:und )?(?:rohs|fcc|gs|tüv))* ?(?:geprüft|zertifi|getestet|zugelassen|prüf|zulassung)\w*, (?:geprüft|zertifiziert) nach ce`,
  },
  {
    ruleId: 'testWinner',
    phrase: anyOf`(?:test|vergleichs|preis ?leistungs) ?sieger\w*, test(?:urteil|note), stiftung warentest, öko ?test`,
    notNear: anyOf`\d[/.-]\s?20\d\d, (?:ausgabe|heft|jahrbuch) \w*\s?\d`,
  },
  createReplacementPattern('leatherName', {
    '(?:pu|pvc|textil|öko|eco|synthetik|mikrofaser|vegan(?:e[mnrs]?)?|apfel|kaktus|ananas|kork) ?leders?':
      'Kunstleder',
  }),
  {
    ruleId: 'bambooTextile',
    phrase: anyOf`bambus ?(?:socken|fasern?|stoff|gewebe|frottee|handt\w+|bettw\w+|unterw\w+|waschlappen), (?<=(?:%|aus) ?)bambus`,
    productContext: TEXTILE,
    notNear: anyOf`viskose, lyocell, holz, gestell, griff, deckel, rahmen`,
    replacements: { 'bambus(?: ?fasern?)?': 'Viskose' },
  },
  createReplacementPattern('fibreName', { 'spandex|lycra': 'Elasthan' }, { notNear: 'elasth?an' }),
  createReplacementPattern(
    'fibreName',
    {
      '(?<=% ?)acryl': 'Polyacryl',
      '(?<=% ?)merino(?: ?wolle)?': 'Wolle',
      '(?<=% ?)rayon': 'Viskose',
      '(?<=% ?)elastan': 'Elasthan',
      '(?<=% ?)cotton': 'Baumwolle',
    },
    { notNear: anyOf`glas\b, farben? auf, platte, lack, transparent` },
  ),
  { ruleId: 'fibreName', phrase: '(?<=% ?)mi[ck]rofaser', notNear: anyOf`polyester, polyamid` },
];
