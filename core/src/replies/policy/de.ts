import type { PolicyPatterns } from './policyPatterns';

const REVIEW =
  '(*bewertung|bewertung*|*rezension|rezension*|feedback|beurteilung|erfahrungsbericht|review|note|sterne?n?|sternchen|starsymbol)';
const POSITIVE =
  '(positive[nrs]?|gute[nrs]?|tolle[nrs]?|nette[nrs]?|freundliche[nrs]?|schöne[nrs]?|liebe[nrs]?|wohlwollende[nrs]?|hervorragende[nrs]?|beste[nrs]?|bestmögliche[nrs]?|hohe[nr]?|volle[nr]?|top|super|begeisterte[nrs]?)';
const NEGATIVE = '(negativ*|schlecht*|kritisch*|neutral*|(ein|1|zwei|2) sterne?)';
const CHANGE =
  '(änder*|abänder*|abzuändern|geändert|anpass*|anzupassen|angepasst|aktualisier*|überarbeit*|bearbeiten|korrigier*|korrektur|überdenken|revidier*|lösch*|gelöscht|entfern*|zurück ?(nehmen|ziehen|zunehmen|zuziehen|genommen|gezogen|nimmst|ziehst)|rücknahme|(heraus|raus|runter)(zu)?nehmen|aufwerten|erhöh*|anheben|anzuheben|hochsetzen|hochstufen|nachbessern|umschreiben|widerrufen|annullieren|streichen)';

export const GERMAN_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|bewerten|bewerte|bewertest|bewertet|bewerter*|rezensent*|rezensieren|(ihren|deinen|den|einen) ~1 kommentar|erfahrung* ~4 (anderen (kunden|käufern)|auf amazon|produktseite)`,
  ],
  positiveSteering: [
    '(wenn|falls|sofern|sollten|sollte) ~7 (zufrieden|gefällt|gefallen|begeistert|glücklich|überzeugt)|(sind|waren) sie ~4 zufrieden|bei (zufriedenheit|gefallen)',
    `(bevor|ehe|anstatt|statt) ~5 (${REVIEW}|bewerten)|vor (einer|der|abgabe) ~2 ${REVIEW}|(keine|nicht|von einer) ~1 ${NEGATIVE}|${NEGATIVE} ${REVIEW} ~5 (schade*|gefährde*|ruinier*|trifft|treffen|verzichten|abzusehen|absehen)`,
    `${NEGATIVE} ${REVIEW} ~10 (zuerst|erst|vorher|bitte|chance|klein*)|(leiden|klein*|familien*|schaden) ~8 ${NEGATIVE} ${REVIEW}|^(zufrieden|begeistert|glücklich|überzeugt|gefällt|alles (gut|bestens))|hat ~4 gefallen|wie (gut|sehr|zufrieden|begeistert)|zufriedene[rn]? (kunde*|käufer*)|nur ~5 wenn`,
    '(wenn|falls) alles ~2 (passt|gut|stimmt|ordnung|geklappt)|nicht ~6 (einfließen|bestrafen|anlasten|abstrafen)',
`${NEGATIVE} ${REVIEW} ~3 (vermeiden|wäre (schade|schlimm))`,
'wenn wir ~5 (lächeln|verdient|gut gemacht|erwartungen erfüllt|helfen konnten)',
],
  positiveReviewRequest: [
    `${POSITIVE} (amazon |produkt )?${REVIEW}|(5|fünf|4|vier) (sterne?n?|sternchen|starsymbol|sternebewertung)|fünfsterne*|starsymbol starsymbol starsymbol|(best|top|höchst|spitzen)(bewertung|note|wertung)|volle[nr]? (punktzahl|sternezahl|sternenzahl)`,
    '(positiv|gut|wohlwollend|bestens) (zu )?(bewerten|bewertest|bewertet)|bewerte* ~5 (positiv|gut|wohlwollend)|(nette|freundliche|lobende|positive|liebe)[ns]? (worte?|zeilen|kommentar) ~5 (amazon|produktseite|hinterlassen)|positiven? erfahrung* ~6 (teilen|anderen)|anderen (kunden|käufern) ~5 (zufrieden|begeistert|gut|toll)',
  ],
  change: [
    `${REVIEW} (?!~3 (und (werden|haben)|wir) )~7 (zu )?${CHANGE}|${CHANGE} ~8 ${REVIEW}|sie (sie|diese|es|ihn|das) ~5 ${CHANGE}|(nehmen|ziehen|nimm) ~6 (zurück|heraus|raus|runter)|passen sie ~5 an|(mehr|weiteren|zusätzlichen) sterne?|sterne? mehr|bessere[nr]? ${REVIEW}|${REVIEW} ~3 (verbessern|verschwind*|verschwunden|weg)|neu (zu )?bewerten|nach oben|noch ?(ein)?mal ~4 (nachdenken|nachzudenken|ansehen|anschauen)`,
    `überprüfen sie|überdenk*|zweite chance|${REVIEW} ~5 (noch (aktuell|gerecht*|fair|zutreff*)|nicht mehr)|editier*|ergänzen|abmildern|rückgängig`,
    'widerspiegel*|berücksichtig*',
'noch ?(ein)?mal ~2 blick',
],
  reviewChangeRequest: [
    `(ihre|deine|die|ihren|den) ~1 (kritik|eintrag|beitrag|urteil) ~5 ${CHANGE}`,
`(bevor|ehe) sie ~2 ${NEGATIVE} ~1 (schreiben|posten|veröffentlichen|hinterlassen)`,
`(ihr|ihren) (text|eintrag|beitrag) ~8 (verschwinden|${CHANGE})`,
],
  reward: [
    'im gegenzug|gegenleistung|als (kleines )?(dank|dankeschön|belohnung)|dafür (erhalten|bekommen|schenken|gibt)|belohn*|*gutschein*|*rabatt*|geschenk*|schenken|gratis*|kostenlos*|kostenfrei*|umsonst|aufs haus|auf uns(ere kosten)?|spendier*|revanchier*|erkenntlich|überraschung|aufmerksamkeit|percent|currency|prämie|bonus|cashback|guthaben|gewinnspiel|verlos*|gewinnen|*nachlass|paypal|garantieverlängerung|verlängern ~3 garantie',
    `(für|gegen|nach|sobald|wenn|bei) ~6 (${REVIEW}|bewerten|bewertet) ~8 (*erstatt*|geld zurück|kaufpreis|ersatz*|zweite[ns]?)|(*erstatt*|geld zurück|ersatz*) ~8 (sobald|wenn|nachdem|sofern|falls|für|gegen) ~6 (${REVIEW}|bewerten|bewertet)`,
'(wenn|sobald|nachdem) sie ~5 (abgeben|schreiben|hinterlassen|veröffentlich*|bewerten) ~1 (erhalten|bekommen|senden|schicken|legen|gibt)|upgrade|kleinigkeit|lohnt sich',
],
  marketing: [
    '*gutschein*|*rabatt*|coupon*|(aktions|promo|vorteils) ?code|mit dem code|percent (auf|günstiger|nachlass auf|sparen)|sparen sie|newsletter*|sonderangebot*|sonderpreis*|sonderaktion*|aktionspreis*|(sommer|winter|weihnachts|oster|frühjahrs|herbst)(aktion|angebot*|schlussverkauf|sale)|sale|unsere[r]? ~1 *aktion(?<!reaktion)|im angebot|(jetzt|aktuell|gerade|stark|derzeit) ~1 (reduziert|günstiger)|zum halben preis|treueprogramm|bonusprogramm|(vip|kunden) ?club|gewinnspiel|black friday|prime day|solange der vorrat|(exklusive|aktuelle|attraktive|tolle)n? (angebote|aktionen|vorteile|deals)',
    '(entdecken|besuchen|stöbern|schauen|entdecke|besuche|schau|testen|probieren|kennen|werfen|sehen) ~7 unser* ~2 (*shop|store|*sortiment|*kollektion|produkte|produkten|artikel|neuheiten|angebote|bestseller|webseite|website|*serie|zubehör|markenstore)|(entdecken|testen|probieren|kennen) sie ~2 unser*|unser* (neue|neueste|weitere|andere|brandneue)[nrs]? ~1 (produkt*|*kollektion|*sortiment|modell*|artikel|*serie)',
    '(könnte|könnten|dürfte) (ihnen|sie) ~5 (gefallen|interessieren)|(passend dazu|dazu passend*|dazu passt)|(wir (führen|verkaufen|bieten)|(führen|verkaufen) wir) ~1 (auch|außerdem)(?! ~3 (ersatz|*erstattung|reparatur|*tausch|rückgabe|abholung))|neu (im|in unserem) (sortiment|shop)|empfehlen sie uns|jetzt (zugreifen|bestellen|kaufen|sichern)|sichern sie sich|gönnen sie sich',
    '(folgen|abonnieren|liken|markieren) sie uns*|folge? uns|facebook|instagram|insta|tiktok|youtube|pinterest|sozialen (medien|netzwerken)|direkt (bei uns|über uns*|in unserem) ~3 (bestellen|kaufen|günstiger)|(bestellen|kaufen) sie ~4 direkt|(günstiger|billiger) ~2 unser*|(unserem|unseren) (eigenen )?(online ?shop|webshop)',
    'unser* (anderen?|weiteren?|übrigen|gesamtes?|ganzes?) (?!lager|kunden|kollegen|team|vorgehen)\\w+|(nächsten?|künftigen?) (einkauf|kauf|bestellung)(?! (ist|wird|wurde|kommt) (?!~2 (günstiger|gratis|billiger)))|an der kasse ~3 (eingeben|ein|einlösen)|nur (diese woche|heute|für kurze zeit|noch bis)|verpassen sie|(ganz |jetzt )neu|markenshop|amazon (shop|store)|sparset|vorteilspack|registrieren sie sich|melden sie sich ~4 an$|zum (vorzugs|einführungs|vorteils)preis',
    'produkttester*|gratis(artikel|produkt*|proben)|percent ~2 mit \\w+ \\d+',
'verteiler|tragen sie sich|neuheiten|unser* (neue|neueste|brandneue)[nrs]? (?!adresse|anschrift|lager|lieferant*|charge|firmware|nachricht|verpackung|lieferung|versand*)\\w+|(passt|passen) (perfekt|ideal|hervorragend|wunderbar) (zu|dazu)|(perfekte|ideale) ergänzung|als erster?|bestseller*',
'(in|aus|zu) unserem (amazon )?(*shop|store|*sortiment|katalog)(?<!(bestellung|einkauf|kauf|interesse|vertrauen) (in|aus) unserem \\w+)|(komplette|ganze|gesamte|große)s? (sortiment|auswahl|kollektion)|(lieben|mögen|kauften|kaufen|empfehlen) ~2 unser*|gewinnspiel*|verlosung*|unser* (beliebte|passende|preisgekrönte)[nrs]?|versandkostenfrei (ab|bestellen)|hashtag|(freunden|bekannten) ~2 (empfehlen|weiterempfehlen|erzählen)|weiterempfehl*|schnäppchen*',
'(bei uns direkt|direkt bei uns) ~1 (billiger|günstiger|preiswerter)|unsere[rn]? (community|club|*kollektion)|(zwei|drei|2|3) (für|zum preis von) (eins|einem|zwei|1|2)',
'wussten sie ~2 wir',
],
  externalContact: [
    'whats ?app|telegram|wechat|skype|rufen sie (uns|mich|unser*|(einfach|gern*|kurz) an)|ruf (uns|mich)|(uns|mich) ~3 anrufen|(erreichen|kontaktieren|schreiben|melden|senden|schicken) sie ~5 (telefonisch|per (e ?mail|mail|telefon|sms)|eine (e ?mail|mail|sms))|telefonisch ~3 (erreichbar|erreichen)|erreichen uns ~2 telefonisch|mailen sie|außerhalb (von )?amazon|an amazon vorbei|ohne amazon|unsere[rn]? (eigenen? )?(webseite|website|homepage|hotline|internetseite)',
    '(senden|schicken|nennen|geben|teilen) sie ~4 ihre ~1 (telefonnummer|handynummer|rufnummer|e ?mail*|mailadresse)',
  ],
  rightsDenial: [
    'keine? (rückgaberecht|widerrufsrecht|gewährleistung|rücknahme|rückgaben)|(rückgabe|rücknahme|widerruf|gewährleistung|rücksendungen|retouren|rückgaben) ~4 (ausgeschlossen|nicht (möglich|akzeptiert|gestattet))|(akzeptieren|nehmen|gewähren|bieten) ~3 keine (retouren|rücksendungen|rückgabe|*erstattungen|ware)|keinen anspruch auf|nicht (zurückgegeben|zurückgenommen) werden|(vom|von der) (umtausch|widerruf|rückgabe) ausgeschlossen|können ~3 nicht zurückgeben',
  ],
  permitted: [
    `(dank|danke|danken|bedanken) ~3 für ((ihre?|die|das|deine?|diese|ehrliche[ns]?|ausführliche[ns]?|offene[ns]?|sehr|5|fünf|sterne|${POSITIVE}) ){1,5}${REVIEW}|(ihr|das) feedback ~6 (weiter*|hilft|ernst)|(ihre|die) (bewertung|rezension) ~1 gelesen`,
    '(wir|techniker|team|fachabteilung) (werden |wird )?~5 (prüfen und )?bewerten(?<!sie ~5 bewerten)|bewerten wir|(team|*abteilung|techniker|hersteller) bewertet|(bewertung|beurteilung) (des|ihres|der) (schadens|falls|falles|mangels|fotos|reklamation|sachverhalts|vorfalls)|(zur|technische[nr]?|interne[nr]?) (bewertung|beurteilung)',
    `(unabhängig (von|davon)|nicht (an|von)|keinen einfluss auf|nichts mit|egal (ob|wie)) ~7 (${REVIEW}|bewerten)( ~2 ${CHANGE})?|(müssen|brauchen) ~3 ${REVIEW} ~2 nicht ~1 ${CHANGE}|(bitten|verlangen|erwarten|bieten|dürfen) ~3 (nie|niemals|nicht|keine) ~9 ${REVIEW}( ~2 ${CHANGE})?`,
    '(eingelöste|verwendete|genutzte|abgezogene)[nr]? (*gutschein*|*rabatt*)|(ihr|der) (*gutschein*|*rabatt*) (wurde|wird)|(*adresse|rechnung|bestellung|anschrift) ~2 (geändert|korrigiert|aktualisiert|angepasst)',
`(fehler|problem|mangel|defekt) aus ihrer ${REVIEW}|in ihrer ${REVIEW} (genannte|erwähnte|beschriebene)n?`,
],
};
