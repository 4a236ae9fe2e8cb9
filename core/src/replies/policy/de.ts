import { joinInAnyOrder } from '../../phrases';
import type { PolicyPatterns } from './policyPatterns';

const REVIEW =
  '(*bewertung|*bewertungen|bewertung*|*rezension|*rezensionen|rezension*|feedbacks?|beurteilung|erfahrungsbericht|testbericht|review|wertung|benotung|sterne?n?|sternchen|starsymbol)';
const REMARK =
  '(kommentar*|kritik|urteil|eintrag|beitrag|post(?<!(ihre|der|die) post)|text|einschätzung)';
const STATEMENT =
  '(kommentar*|worte?n?|zeilen|sätze|meinung|eindruck|eindrücke|erfahrung*|lob|empfehlung|begeisterung|zufriedenheit|freude|erzähl*|bericht*|(teilen|sagen|verraten|zeigen)(?! sie (uns|mir)))';
const AUDIENCE =
  '((auf|bei) amazon|online|öffentlich|im netz|(produkt|artikel|angebots)seite|*profil|(anderen?|künftigen?) (kunden|käufern?|eltern|interessenten)|(mit|es|das) anderen)';
const POSITIVE =
  '(positiv|gut|toll|nett|freundlich|schön|lieb|lobend|wohlwollend|hervorragend|best|bestmöglich|hoh|voll|top|super|begeistert|glänzend|erstklassig|großartig|maximal)(e[nrsm]?)?';
const NEGATIVE = '(negativ*|schlecht*|kritisch*|neutral*|niedrig*|unfair*|harte[ns]?)';
const CHANGE =
  '((ab|abzu|ge)?änder*|an(zu|ge)?pass*|aktualisier*|überarbeit*|bearbeiten|editier*|korrigier*|korrektur|überdenk*|revidier*|(ge)?lösch*|entfern*|zurück ?(zu|ge)?(nehmen|ziehen|nommen|zogen|nimmst|ziehst)|rücknahme|(heraus|raus|runter)(zu)?nehmen|auf(zu)?(frischen|werten|bessern|runden|stocken)|erhöh*|an(zu)?heben|hoch(zu)?(setzen|stufen)|nachbessern|verbesser*|um(zu)?(schreiben|formulieren)|widerrufen|annullieren|streichen|ergänzen|ab(zu)?(mildern|schwächen)|entschärf*|aus(zu)?blenden|rückgängig)';

export const GERMAN_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|bewerte[nt]?|bewertest|bewerter*|rezensent*|rezensieren|(ihre|deine|${POSITIVE}) note`,
    `(${NEGATIVE}|öffentliche[nr]?) ${REMARK}|(ihren|deinen|den|einen) ~1 kommentar|was sie ~3 (gepostet|veröffentlicht)`,
    joinInAnyOrder(STATEMENT, AUDIENCE, 6),
    `${POSITIVE} ~1 über uns|(erzählen|sagen) sie ~3 weiter|weiter(sagen|erzählen)|(worte|zeilen) ~3 hinterlassen`,
  ],
  existingReview: [
    '(ihre[nr]?|deine[nr]?|die|der|den|unsere[nr]?) ~2 (*bewertung|*rezension|sterne?n?)',
  ],
  remark: [`(ihre?[nmr]?|deine?[nmr]?|die|den) ~1 ${REMARK}|was sie ~3 geschrieben`],
  request: [
    'bitte|bitten|(könnten|würden|können|möchten|mögen|wären) sie|könnte|ließe|vielleicht|eventuell',
    'dankbar|freuen|hoffen?|wäre|wenn sie|gehen? ~1 davon aus|müssten wir',
    'muss|müsste|dürfen sie|sie (können|dürfen|könnten)|sobald|nachdem|(kannst|könntest|würdest) du',
  ],
  neutralRequest: [
    `${REVIEW} ~3 (ab|abgeben|abzugeben|hinterlassen|schreiben|freuen)|über ihre ~1 ${REVIEW}`,
  ],
  steering: [
    `(${POSITIVE}|${NEGATIVE}) ~2 (${REVIEW}|${STATEMENT}|note|über uns|bewerte*)|bewerte* ~5 (positiv|gut|wohlwollend|${NEGATIVE})`,
    'großzügig|gnädig|nachsichtig|lob|loben|bestens|begeisterung|ihre (zufriedenheit|wertschätzung|unterstützung)|daumen hoch|weniger als (5|fünf)',
    '(klein|jung)e[rs]? ~1 (*unternehmen|*betrieb|händler|shop|team|firma|marke)|familien(betrieb|unternehmen)',
    '(schade[nt]|trifft|treffen|gefährde*|ruinier*|koste[nt]) (uns|unser*)|existenz|arbeitsplätze|angewiesen|leben ~1 von',
    `(bevor|ehe|anstatt|statt) ~5 (${REVIEW}|bewerten)|vor (einer|der|abgabe) ~2 ${REVIEW}|verzicht*|ab(zu)?sehen`,
    'nicht ~6 (einfließen|bestrafen|anlasten|abstrafen|erwähnen)|unerwähnt|(weg|heraus|raus)(zu)?(lassen|halten)',
  ],
  satisfaction: [
    '(wenn|falls|sofern|sollten|sollte|sind|waren|hat) ~7 (zufrieden|gefällt|gefallen|begeistert|glücklich|überzeugt|freude)',
    '^(zufrieden|begeistert|glücklich|überzeugt|gefällt|alles (gut|bestens))|bei (zufriedenheit|gefallen)',
    'wie (gut|sehr|zufrieden|begeistert)|zufriedene[rn]? (kunde*|käufer*)|nur ~5 wenn',
    '(wenn|falls|hat) (alles|wir) ~5 (passt|gut|stimmt|ordnung|geklappt|lächeln|verdient|erfüllt|helfen konnten)',
    '(entspricht|erfüllt) ~3 erwartungen',
  ],
  topRating: [
    '(5|fünf|4|vier) (sterne?n?|sternchen|starsymbol|sternebewertung)|fünfsterne*|starsymbol starsymbol starsymbol',
    '(best|top|höchst|spitzen)(bewertung|note|wertung)|volle[nr]? (punktzahl|sternezahl|sternenzahl)',
  ],
  change: [
    `${CHANGE}|(nehmen|ziehen|nimm) ~6 (zurück|heraus|raus|runter)|passen sie ~5 an|überprüfen sie`,
    `(mehr|weiteren|zusätzlichen) sterne?|sterne? mehr|(bessere|höhere)[nr]? ${REVIEW}|neu (zu )?bewerten|nach oben`,
    'verschwind*|verschwunden|weg|offline|erledigt|hinfällig|überholt|nicht (mehr|länger)|milder|freundlicher',
    'noch ?(ein)?mal ~4 (nach(zu)?denken|ansehen|anschauen|blick)|zweite chance|noch (aktuell|gerecht*|fair|zutreff*)',
    'widerspiegel*|berücksichtig*',
  ],
  pronounChange: [
    `sie (sie|diese|ihn|es|daran) ~4 ${CHANGE}|(sie|diese|ihn) zu ${CHANGE}|überdenken|für (fünf|5) tun`,
  ],
  suppression: [
    `(bevor|ehe|nichts) ~3 ${NEGATIVE} ~1 (schreiben|posten|veröffentlichen|hinterlassen)`,
    '(nicht|statt|bevor) ~3 (öffentlich|publik|ins netz)|(bleibt|bleiben) ~2 unter uns|unter uns bleib*',
  ],
  reward: [
    'im gegenzug|gegenleistung|als (kleines )?(dank|dankeschön|belohnung)|dafür (erhalten|bekommen|schenken|gibt)',
    'belohn*|*gutschein*|*rabatt*|geschenk*|schenken|gratis*|kostenlos*|kostenfrei*|umsonst|aufs haus|auf uns(ere kosten)?',
    'spendier*|revanchier*|erkenntlich|überraschung|aufmerksamkeit|percent|currency|prämie|bonus|cashback|guthaben',
    'gewinnspiel|verlos*|gewinnen|*nachlass|paypal|garantieverlängerung|verlängern ~3 garantie|upgrade|kleinigkeit|lohnt sich',
    '(sonder|vorzugs|freundschafts)preis|günstiger|billiger|sparen|versandkostenfrei|code',
    `(für|gegen|nach|sobald|wenn|bei) ~6 (${REVIEW}|bewerten|bewertet) ~8 (*erstatt*|geld zurück|kaufpreis|ersatz*|zweite[ns]?)`,
    `(*erstatt*|geld zurück|ersatz*) ~8 (sobald|wenn|nachdem|sofern|falls|für|gegen) ~6 (${REVIEW}|bewerten|bewertet)`,
    '(und|dann|dafür) (wir |ich |sie )?(erlass*|übernehme*|leg(e|en)|sende*|schicke*|erhalten|bekommen)|honorier*|vergüt*',
  ],
  marketing: [
    'newsletter*|verteiler|gewinnspiel*|verlosung*|hashtag|(treue|bonus)(programm|punkte)|(vip|kunden) ?club|unsere[rn]? (community|club)',
    'empfehlen sie uns|weiterempfehl*|(freunden|bekannten) ~3 (empfehlen|erzählen)|(folgen|abonnieren|liken|markieren) sie (uns|unsere?[nmr]? (seite|kanal|gruppe))|folge? uns',
    'sonderangebot*|schnäppchen*|sparset|vorteilspack|(exklusive|aktuelle|attraktive|tolle)n? (angebote|aktionen|vorteile|deals)',
    'solange der vorrat|verpassen sie|jetzt (zugreifen|bestellen|kaufen|sichern)|(greifen|schlagen) sie ~1 zu|(sichern|gönnen) sie sich',
    'nur (diese woche|heute|für kurze zeit|noch bis)|(zwei|drei|2|3) (für|zum preis von) (eins|einem|zwei|1|2)',
    'produkttester*|gratis(artikel|produkt*|proben?|geschenk)|bestseller*|neuheiten|als erster?|versandkostenfrei (ab|bestellen)',
    '(könnte|könnten|dürfte) (ihnen|sie) ~5 (gefallen|interessieren)|passend dazu|dazu pass*|(perfekte|ideale) ergänzung',
    '(wir (führen|verkaufen)|(führen|verkaufen) wir) ~2 (auch|außerdem|ebenfalls)|gibt es (auch|ebenfalls) bei uns|wussten sie ~2 wir',
    'jetzt neu|neu (im|in unserem|bei uns)|erscheint unser*|bleiben sie gespannt|an der kasse ~3 (eingeben|ein|einlösen)',
    'direkt (?!~1 amazon)~5 (bestellen|kaufen|günstiger|billiger|preiswerter)|(bestellen|kaufen) sie ~4 direkt(?! ~1 amazon)|(günstiger|billiger) ~2 unser*',
  ],
  discount: [
    '*gutschein*|*rabatt*|coupon*|(aktions|promo|vorteils) ?code|(willkommen|welcome|sparen?) \\d\\d|mit dem code|percent ~2 mit \\w+ \\d+',
    'percent (auf (alle*|das|unser*)|günstiger|sparen)|sparen sie(?! sich| ~4 (strom|energie|wasser|zeit|platz))|zum halben preis|(sonder|aktions|vorzugs|einführungs|vorteils)preis*',
    '(sonder|sommer|winter|weihnachts|oster|frühjahrs|herbst)(aktion|angebot*|schlussverkauf|sale)|sale|unserer? ~1 aktion',
    '(jetzt|aktuell|gerade|stark|derzeit|woche) ~2 (reduziert|günstiger|im angebot)|black friday|cyber monday|prime day',
    'percent ~4 (*shop|*sortiment)',
  ],
  billing: [
    'eingelöst*|verwendete*|genutzte*|abgezogen*|verrechnet|angerechnet|berücksichtigt|abgelaufen|beendet|endete|galt|rechnung|nicht gültig|doppelt',
  ],
  invitation: [
    'entdeck*|besuch*|stöber*|schau*|testen|probier*|kennen|werfen|sehen|finden|empfehl*|lieben|mögen|kauften|kaufen',
    'gibt es|erhältlich|wartet|warten|lohnt|passt|passen|interess*|vorstellen|haben wir|wir (haben|bieten)|abonnier*|mehr|weitere|eingetroffen',
    'startet|erscheint|kommt|ab sofort|(nur|ab) \\d+ ~1 currency|kombinier*|gesehen',
  ],
  assortment: [
    'unser* ~2 (*shop|*store|*sortiment|*kollektion|angebote|*serie|*linie|programm|*katalog|zubehör|auswahl|kanal)',
    'unser* (neue|neueste|brandneue|andere|weitere|übrige|beliebte|passende|preisgekrönte)[nrs]? (?!adresse|anschrift|lager|lieferant*|charge|firmware|nachricht|verpackung|lieferung|versand*|kunden|kollegen|vorgehen)\\w+',
    '(komplette|ganze|gesamte|große)s? (sortiment|auswahl|kollektion)|marken(shop|store|namen?)|(den|die|das) passenden? ~1 (gesehen|dazu)|amazon (shop|store)',
    '(entdecken|stöbern|testen|probieren|kennen|lieben|mögen|kauften|empfehlen) ~3 unser*|(perfekt|ideal|hervorragend|wunderbar) ~1 (unser*|dazu)',
    'unser* ~3 (nur|ab) \\d+ ~1 currency',
  ],
  futurePurchase: [
    '(nächste|künftige|zukünftige|weitere|zweite|erneute)[nrm]? (einkauf|einkäufe|kauf|bestellung*)|(nach|folge)bestellung|stammkunde*|treue kunden',
  ],
  platform: [
    'facebook|instagram|insta|tiktok|youtube|twitter|pinterest|snapchat|linkedin|discord|messenger|sozialen (medien|netzwerken)',
    'etsy|ebay|kaufland|(bei|über|auf) (signal|google)|googeln',
  ],
  seller: ['uns|unser*|mich|mir|mein*|wir sind|sind wir|folgen'],
  externalContact: [
    'whats ?app|telegram|wechat|skype|threema|viber|videoanruf|rufen sie (uns|mich|unser*|(einfach|gern*|kurz) an)|ruf (uns|mich)',
    '(uns|mich) ~3 anrufen|(ich|wir) ~4 (anrufen|zurückrufen|telefonieren)|(ich rufe|wir rufen|rufe ich|rufen wir) sie',
    '(erreichen|kontaktieren|schreiben|melden|senden|schicken) (sie|uns) ~5 (telefonisch|per (e ?mail|mail|telefon|sms)|eine (e ?mail|mail|sms)|aufs handy)',
    'telefonisch ~3 (erreichbar|erreichen|für sie|zur verfügung)|mailen sie|außerhalb (von )?amazon|an amazon vorbei|(ohne|statt) (über )?amazon',
    'unsere[rn]? (eigenen? )?(webseite|website|homepage|hotline|internetseite)|unsere[mn] (eigenen )?(online ?shop|webshop)',
    '((senden|schicken|nennen|geben|teilen) sie|wie (lautet|ist)) ~4 ihre ~1 (telefonnummer|handynummer|rufnummer|e ?mail*|mailadresse)',
    '(unsere|meine) ~1 (kontaktdaten|durchwahl|telefonnummer|handynummer|rufnummer|mail ?adresse)',
  ],
  rightsDenial: [
    'keine? (rückgaberecht|widerrufsrecht|gewährleistung|rücknahme|rückgaben)',
    '(rückgabe|rücknahme|widerruf|gewährleistung|rücksendungen|retouren|rückgaben) ~4 (ausgeschlossen|nicht (möglich|akzeptiert|gestattet))',
    '(akzeptieren|nehmen|gewähren|bieten) ~3 keine (retouren|rücksendungen|rückgabe|*erstattungen|ware)',
    'keinen anspruch auf|nicht (zurückgegeben|zurückgenommen) werden',
    '(vom|von der) (umtausch|widerruf|rückgabe) ausgeschlossen',
    'können ~3 nicht zurückgeben',
  ],
  acknowledgement: [
    `(?<!als )(dank|danke|danken|bedanken) (~3 für )?((ihre?[sr]?|die|das|deine?|diese|ihren|ehrliche[ns]?|ausführliche[ns]?|offene[ns]?|sehr|5|fünf|sterne|${POSITIVE}) ){1,5}(${REVIEW}|${REMARK})`,
    `(lesen|schätzen|erwähnen|schreiben|beschreiben|schildern|leid|bedauern)(?! sie) ~2 (ihre?[rm]?|jede) (${REVIEW}|${REMARK})`,
    `(${REVIEW}|${REMARK}) ~6 (gelesen|gesehen|weiter(ge*)?|ernst|wichtig|notiert|an unser*|(genannte|erwähnte|beschriebene|geschilderte)n?)`,
    `ihr feedback hilft|(fehler|problem|mangel|defekt) aus ihrer ${REVIEW}`,
  ],
  permitted: [
    '(wir|techniker|team|*abteilung|hersteller) ~6 bewerte[nt](?<!sie ~5 bewerte[nt])|bewerten wir',
    '(bewertung|beurteilung) (des|ihres|der) (schadens|falls|falles|mangels|fotos|reklamation|sachverhalts|vorfalls)',
    '(zur|technische[nr]?|interne[nr]?) (bewertung|beurteilung)|für eine beurteilung',
    `(unabhängig (von|davon)|nicht (an|von)|keinen einfluss auf|nichts mit|egal (ob|wie)) ~7 (${REVIEW}|bewerten)`,
    `(müssen|brauchen) ~3 ${REVIEW} ~2 nicht|(bitten|verlangen|erwarten|bieten|dürfen) ~3 (nie|niemals|nicht|keine) (?!${NEGATIVE})~9 ${REVIEW}`,
    '(können|dürfen) ~3 (keinen?|nicht) ~2 (*rabatt*|*gutschein*|whats ?app|anrufen|außerhalb)|positiv oder negativ',
  ],
};
