import type { IntentPatterns } from './intentPatterns';

const SHIPMENT = '(bestellung|paket|pakets|päckchen|lieferung|sendung|ware|artikel)';
const RECEIVED =
  '(erhalten|bekommen|geliefert|geschickt|zugeschickt|gesendet|angekommen|gekommen|kam|kamen|gekriegt)';
const COUNT = '(\\d+|ein|eine|einen|einer|eins|zwei|drei|vier|fünf|sechs|acht|zehn|die hälfte)';
const DOCUMENT =
  '(*rechnung|rechnungen|rechnungs*|quittung|*beleg|kaufnachweis|zahlungsnachweis|kassenbon|kassenzettel)';
const REMEDY = '(*erstattung|rückgabe|rücksendung|retoure|stornierung|storno|geld zurück|umtausch)';
const OPERATE =
  '(funktioniert|funktionieren|funktionierte|funzt|geht|gehen|läuft|lädt|ladet|startet|reagiert|reagieren|leuchtet|heizt|schließt|dreht|springt|verbindet|hält|kühlt|saugt|pumpt)';
const ADVERB =
  '(leider|einfach|überhaupt|gar|schon|jetzt|nun|plötzlich|aber|auch|sich|er|sie|es|seit \\w+|nach \\w+ \\w+|von anfang an|immer noch|trotzdem|(der|die|das) \\w+)';

export const GERMAN_INTENT_PATTERNS: IntentPatterns = {
  deliveryStatus: [
    `wo (bleibt|bleiben|steckt)(?! ~2 (geld|*erstattung|gutschrift))|wo (ist|sind|befindet sich) ~2 ${SHIPMENT}|wo ~3 ${SHIPMENT} ~1 (ist|bleibt|steckt|befindet)|verbleib`,
    `(nicht|nichts|nie) ~3 (angekommen|eingetroffen|zugestellt|geliefert|versendet|versandt|verschickt|gekommen)|noch (immer )?(nicht|nichts) (da|hier)|nichts (erhalten|bekommen)|${SHIPMENT} ~6 (nicht|nie) (erhalten|bekommen)|(kam|kommt) ~3 (nicht|nie|nichts) an|keine? (spur|paket|päckchen|ware|lieferung|versandbestätigung)`,
    'wann ~7 (geliefert|ankommt|ankommen|eintrifft|verschickt|versendet|versandt|verschicken|versenden|zugestellt|lieferung|liefern)|wann (kommt|kommen|erhalte|bekomme)(?! ~3 (geld|*erstattung|gutschrift))|(kommt|ankommt) ~6 (rechtzeitig|bis|vor weihnachten|pünktlich)|rechtzeitig ~2 (an|ankommen|ankommt|da)',
    'sendungs*|tracking*|paketnummer|paketverfolgung|liefer(status|termin|datum|verzug|verzögerung|zeit|adresse)|versandstatus|zustell*|als (zugestellt|geliefert)|(angeblich|laut|steht) ~5 (zugestellt|geliefert|abgegeben)|falsche[n]? adresse',
    `${SHIPMENT} ~5 (verspätet|verloren|verschwunden|verschollen|überfällig|hängt|unterwegs|gestohlen)|warte* ~7 auf ~1 ${SHIPMENT}|(schon|bereits) (verschickt|versendet|versandt|unterwegs|raus)|(status|stand) ~1 ${SHIPMENT}|wie lange ~4 (lieferung|versand|noch)`,
    'wann ~5 (kommt|da ist|bei mir)|(beim|an einen|bei einem) nachbarn|(irgendwo|woanders) ~2 (abgegeben|abgelegt|abgestellt)|benachrichtigung*|abholschein|immernoch (nicht|nichts)|(bis heute|bisher|bislang) (nicht|nichts)',
    '(hätte|sollte|sollten) ~7 (eintreffen|ankommen|geliefert werden|da sein|zugestellt)|kommt ~2 (noch|überhaupt|irgendwann)|(schon|bereits) (rausgegangen|losgeschickt|abgeschickt)',
`(schafft|klappt|reicht) ~4 (bis|vor|rechtzeitig)|(bis|vor) (heiligabend|weihnachten|zum wochenende|zum geburtstag|ostern) ~2 (da|an|hier|geliefert)|leeren händen|nicht (bei mir )?eingegangen|in (bearbeitung|vorbereitung)|was (ist|wird) (mit|aus) ~1 ${SHIPMENT}|nichts (gehört|gesehen)`,
'(an den|zum) absender',
'wo (isses|ist (es|er|sie))( (denn|jetzt|nun))?$|keine ~1 versand*',
`weder ~1 ${SHIPMENT}`,
],
  deliveryStatusHints: [
    'dhl|hermes|dpd|gls|ups|post|*bote|zusteller|fahrer|packstation|paketshop|paketzentrum|filiale|nachbar*|briefkasten|lieferung|versand|paket|warte|verspät*|verzöger*|sollte ~5 (kommen|da sein|ankommen)|vor ~3 bestellt|noch (immer )?nichts|nicht (erhalten|bekommen)',
    'haustür|tür|ablageort|unterschrift|zoll|montag|dienstag|mittwoch|donnerstag|freitag|samstag|seit ~2 (tagen|wochen?)|warten|angekündigt|zugesagt|voraussichtlich*|endlich|nachhaken|nachforsch*|urlaub|dringend|express|immer noch|päckchen|sendung|unterwegs',
'expressversand|premiumversand|versandkosten',
'paketdienst*|versanddienst*|spedition|verschickt|versendet',
'status|zugestellt|vor ~10 bestellt|beschleunig*',
'abgebucht|funkstille|in sicht|übermorgen',
],
  damagedOrDefective: [
    'kaputt*|defekt*|beschädig*|*schaden|schäden|zerbrochen*|gebrochen*|abgebrochen*|durchgebrochen|zersprungen*|gesprungen*|zersplittert*|scherben|gerissen*|eingerissen*|abgerissen*|ausgerissen|zerrissen*|riss|risse|sprung|delle|dellen|beule|verbeult*|eingedrückt*|zerdrückt*|zerquetscht|kratzer|zerkratzt*|verkratzt*|macken?|verbogen*|verzogen|undicht*|leckt|tropft|ausgelaufen*|rostet|rost|verrostet*|schimmel*|verschimmelt*|abgelaufen|fehlerhaft*|mangelhaft|mangel|mängel|*fehlermeldung|fehlercode|materialfehler|wackelkontakt|wackelt|klappert|flackert|klemmt|brummt|rauscht|quietscht|abgeplatzt*|aufgeplatzt|blättert|abgefallen|auseinandergefallen|ausgefallen(?<!(klein|groß|eng) ausgefallen)|unbrauchbar|tot|hinüber|funktionslos',
    `${OPERATE} (${ADVERB} ){0,3}(nicht|nichts|kaum|nur (noch|kurz|manchmal))|nicht (mehr |richtig )?(funktioniert|angeht|lädt|funktionsfähig|dicht)|(lässt|lassen|ließ) ~3 sich ~4 nicht|wird ~1 nicht ~1 (warm|heiß|kalt|erkannt)`,
    'geist ~1 (auf|aufgegeben)|keinen (mucks|ton)|kein (ton|bild|lebenszeichen)|ohne funktion|(tut sich|passiert) ~2 nichts|(geht|schaltet) ~4 (ständig|immer wieder|von (selbst|allein*)|dauernd) ~1 (aus|ab)|(bleibt|ist) (schwarz|dunkel)(?<=(display|bildschirm|anzeige) \\w+ \\w+)|läuft ~3 aus|(ein|mit) ~1 loch|löcher|(löst|lösen|löste) sich|sich ~3 gelöst|naht ~3 (auf|offen|aufgegangen)|verliert ~1 (luft|wasser|öl)|(komische|seltsame|laute)s? geräusche?|in ~1 (einzelteilen|stücken|teilen) (an|angekommen)|fällt ~2 (ab|auseinander)',
    `(bewegen|bewegt|drehen|öffnet|rastet|spielt|schneidet|mahlt|sprüht|zündet|erkennt) (${ADVERB} ){0,3}(nicht|nichts|kaum)|stumm|pfütze|streikt|spinnt|hakt|eiert|ausgefranst|zerbröselt|zerfetzt|ranzig|verdorben|zerlegt|in (zwei|drei|vier|mehreren|tausend|\\d+) (teilen?|stücken?)|(hat|hielt) ~4 (tage?|wochen?|minuten|stunden?) gehalten|nach ~3 (leer|platt|schluss)|(offensichtlich|eindeutig|schon|bereits) (benutzt|gebraucht|geöffnet)|gebrauchsspuren|dienst ~1 (quittiert|versagt|eingestellt)|ist (ab|hin|durch|im eimer|schrott)(?!( )(dem|der|und|montag|morgen))|abgegangen`,
'nur noch (auf|eine|ein|manchmal|wenn|kurz|sporadisch)',
'(ab|an)geschlagen*|eingedellt|zerknickt|geknickt|abgeknickt|krumm|schief|löchrig|fleckig|korrodiert|angelaufen|zerschrammt|ramponiert|lädiert|demoliert|(zeigt|meldet) ~2 (fehler|error|e \\d)|(piept|piepst|blinkt|klickt) (nur|ständig|dauernd)|(hält|reicht) (keine|nur|nicht mal|kaum) ~1 (minuten|stunden?)|saugkraft ~3 (weg|verloren|nachgelassen)|stimmt (etwas|was) nicht',
'zer(trümmert|schlagen|stört|deppert|platzt|borsten|fallen|knittert|schnitten|beult)|(sofort|gleich|dann|direkt) wieder aus|(rein|durch)geregnet|wasser ~2 (ein|durch|eingedrungen)|(eine?[ns]?) (die|der|das) ~1 (geht|funktioniert)|funktionierende[ns]?',
'nicht ~1 (überlebt|überstanden)|ruiniert|futsch|montagsmodell|montagsgerät|scheppert|knarzt|knarrt|knackt|rattert|schleift|fiept|pfeift|dröhnt|verzerrt|ruckelt|stottert|stürzt ~2 ab|hängt sich|friert ~1 ein|aussetzer|sifft|suppt|durchgelegen|ungenau|überdreht|porös|spröde|fusselt|haart|färbt ~1 ab(?<!^färbt \\w+ ab)|verfärbt|zeigt ~4 (anderes|falsch*|unterschiedlich*|nichts|unsinn)|beschlägt|(produktions|herstellungs|verarbeitungs|pixel|web)fehler|streifen (im|durch)|hält (nicht|überhaupt nicht)|klebt nicht|zusammengefallen|bleibt ~2 (stehen|hängen)|ausgeleiert|verschlissen|locker geworden',
'nur (links|rechts|auf (einer|der (linken|rechten)) seite)|(ein|aus)getrocknet',
'(erwärmt|erhitzt|kocht|brüht|fördert) ~3 nicht',
],
  damagedOrDefectiveHints: [
    'ersatz|reparatur|reklam*|gewährleistung|austausch|locker|flecken?|nach ~2 (tagen|wochen?|wäsche|benutzung)',
    'motor|deckel|griff|henkel|scharnier|reißverschluss|gurt|knopf|taste|display|schalter|rad|dichtung|messer|pumpe|akku|verschluss|beschichtung|rahmen|naht|summt|auspacken|zustand|fotos? anbei|nass',
    'bleibt (dunkel|kalt|aus|stehen)|platt|schramme*|blasen|verblasst|eingelaufen|verliert|hälfte der|geplatzt|gelöst',
'(tage|wochen?|monate?) alt|garantiefall|schrott|billig|verloren',
'sporadisch|(kam|ist) (völlig|total|komplett)',
'blinkt|(kürzer|länger) als (der|die|das) andere*',
],
  wrongOrMissingItem: [
    'falsche[nrsm]?(?! adresse)|verkehrte[nrs]?|falsch (geliefert|geschickt|verpackt)|falschlieferung|fehllieferung|fehlt|fehlen|fehlte|fehlten|fehlend*|gefehlt|unvollständig*|nicht (vollständig|komplett)|vertauscht|verwechs*|(karton|paket|umschlag|verpackung|packung|schachtel) ~2 leer|leere[nrs]? (karton|paket|umschlag|verpackung|packung|schachtel)',
    `(nur|lediglich|bloß) ${COUNT} ~5 (${RECEIVED}|drin|dabei|enthalten|im (paket|karton))|(${RECEIVED}|waren?|sind|lag|lagen|enthielt) ~3 (nur|lediglich|bloß) ${COUNT}|nur ${COUNT} (von|statt)`,
    `(bestellt|bezahlt|gekauft) ~8 (aber|jedoch|stattdessen|und) (?!~4 (nicht|nichts|kein*|nie) )~4 (erhalten|bekommen|geliefert|geschickt|gekriegt)|bestellt ~5 (geliefert wurden?|bekommen habe|erhalten habe|gekommen (ist|sind)|angekommen (ist|sind)|es kam|im (paket|karton) (war|lag))|(statt|anstatt|anstelle) ~7 ${RECEIVED}|${RECEIVED} ~5 (statt|anstatt|anstelle)|andere[nrs]? ~3 (${RECEIVED}|als (bestellt|abgebildet|beschrieben))`,
    `(nicht|keine?[nr]?) ~3 (dabei|enthalten|mitgeliefert|beigelegt|drin|im (karton|paket|lieferumfang))|lag* ~3 (nicht|keine?) ~1 bei|ohne ~2 (geliefert|angekommen|verschickt)|kam ~2 ohne|nicht (das|der|die) ~4 bestellt*|nicht wie (beschrieben|abgebildet|bestellt)|entspricht nicht|vergessen ~2 (einzupacken|beizulegen|mitzuschicken)|(nie|gar nicht) bestellt`,
    `(da|${RECEIVED}) aber (wo|kein*|ohne|nicht d\\w+)|bestellt (war|waren|hatte|habe ich (aber|eigentlich))|(hatte|habe) (aber|doch|eigentlich) ~4 bestellt|zähle ~2 ${COUNT}|(im|in der) (beutel|karton|paket|packung|tüte|set) ~2 (kein*|nur)|nirgends zu finden|zwei (linke|rechte)|zu wenige?`,
    '(gekauft|bezahlt|gewählt|ausgewählt|ausgesucht) (habe|hatte) ich|(ich )?wollte (aber|doch|eigentlich)|(war|ist) keine[rs]? (drin|dabei)',
`(karton|etikett|verpackung|packung|angebot|beschreibung|bild|foto|titel) ~1 (steht|stand|zeigt|sind|ist) ~9 (aber|jedoch)|(kam|kamen|geliefert wurde) nur (der|die|das)|nur (der|die|das) \\w+ (${RECEIVED})|jemand anderem|anderen kunden|sollten? ~4 (dabei|enthalten|drin) sein|wo (ist|sind|bleibt|bleiben) (der rest|die (anderen|restlichen|übrigen)|d\\w+ zweite)`,
'nicht (der|die|das) ~4 (ausgesucht|ausgewählt|gewählt|gekauft|wollte|abgebildete*|vom (bild|foto)|aus dem angebot)|sieht ~2 anders aus',
'(aber|nur|leider|jedoch|allerdings) ohne (?!erfolg|funktion|ergebnis|antwort|wirkung)\\w+',
'(ganz|völlig|komplett|total) andere[nrs]?|ein anderes (produkt|modell)|(etwas|was) anderes(?! an)|ersatzartikel|fälschung|plagiat|(ältere|alte|billigere)[ns]? (modell|version)|vorgängermodell|nachliefer*',
'(erwartet|bestellt) ~9 (gekommen|angekommen|geliefert) (ist|sind|wurde)|(hälfte|teil|rest) (der|meiner) (bestellung|lieferung)',
],
  wrongOrMissingItemHints: [
    'falsch|statt|der rest|restliche*|nachliefer*|nachsenden|nachschicken|richtige[nrs]?|lieferumfang|vergessen',
    `schwarz*|weiße[nrs]?|*blau|blaue[nrs]?|rot|rote[nrs]?|grün*|rosa|pink|grau*|silber*|gold*|beige|nur ${COUNT}|geschickt|er (pack|set)|sollten?|abgebildet|abbildung|angebot|schrauben|inhalt`,
  ],
  returnOrRefund: [
    '*erstatt*|rückgabe*|rücksend*|rückversand|rücknahme|rückzahlung|rücküberweisung|retour*|zurück ?(geben|gebe|schicken|senden|nehmen|zahlen|überweisen|geschickt|gesendet|gesandt|gegeben|gebucht|zugeben|zuschicken|zusenden)|(schicke|sende|gebe|geht|nehmen) ~5 zurück|geld ~3 (zurück|wieder)|mein geld|umtausch*|umzutauschen|tauschen|widerruf*|gutschrift|gutgeschrieben',
    '(gefällt|gefallen|passt|passen|steht) ~3 nicht|(zu) (klein|groß|eng|weit|kurz|schmal|breit)|nicht behalten|anders überlegt|(geld|betrag|kaufpreis) ~6 (konto|überweisen)',
    'kein geld|keinen cent|(paket|versand|rück)(schein|label|etikett|marke)|(wieder )?abholen lassen|wieder (loswerden|abholen)|nummer (größer|kleiner)|wohin ~5 (schicken|senden)',
'zurücküberwiesen|zurückbekomm*|zurückerhalt*|zurückgezahlt|zu (dunkel|hell|schwer|lang|hart|weich|laut|dünn|dick)(?! (gewartet|gedauert))|komme ~3 nicht (klar|zurecht)|sagt mir ~2 nicht zu',
'(kann|soll|muss|geht) ~2 (wieder )?zurück(?!treten)|rückporto|nicht (meinen|unseren|den) (vorstellungen|erwartungen)|anders vorgestellt|nicht (mein|unser) (fall|geschmack|ding)|(doppelt|zweimal|zu viel) abgebucht|rückbuchung',
'rückabwick*|nichts für (mich|uns)',
'nehmen sie (ihn|sie|es|das) wieder',
],
  returnOrRefundHints: [
    '*label|*etikett|unbenutzt|ungeöffnet|ungetragen|originalverpack*|zurück ?(geschickt|gesendet|gesandt)|meine (retoure|rücksendung)|geld',
    'zur post|abgegeben|bei ihnen|ihrem lager|konto|behalten|etiketten|nicht (mein|das richtige|zufrieden)|vorgestellt|welche adresse|porto|knapp',
    'versiegelt|eingeschweißt|nie (benutzt|getragen|geöffnet)|ovp|wie gehe ich vor',
  ],
  cancellation: [
    'storn*|annullier*|cancel*|abbestellen|(bestellung|auftrag|kauf|versand) ~5 (rückgängig|stoppen|löschen|abbrechen|zurückziehen|streichen|aufheben|anhalten)|(stoppen|löschen|streichen|ziehe) ~3 (bestellung|auftrag|versand)|nicht (mehr |erst )?(versenden|verschicken|abschicken|losschicken|rausschicken|ausliefern)|(schicken|senden|versenden|verschicken|liefern) sie ~4 nicht',
    '(versehentlich|aus versehen|ausversehen|irrtümlich|doppelt|zweimal|ohne ~1 (erlaubnis|wissen)) ~5 (bestellt|gekauft|aufgegeben|ausgelöst|geklickt)(?! ~12 (zurück*|retour*|umtausch*))|doppelbestellung|fehlbestellung|bestellung ~2 (versehen|irrtum)',
    '(zwei|2) mal ~4 (bestellt|gedrückt|geklickt|gekauft)|zwei ~1 bestellungen|(falls|wenn|sofern) ~4 noch nicht (raus|verschickt|versendet|versandt|unterwegs)|noch (stoppen|aufhalten|anhalten)|wollte ~4 (gar )?nicht (bestellen|kaufen)|verklickt',
    '(brauchen|müssen) ~5 nicht (mehr )?(zu )?(schicken|senden|liefern|versenden|verschicken)',
'(von der|von meiner) bestellung ~2 zurück*|trete von (der|meiner) bestellung',
'(bestellung|auftrag) ~1 nicht (aus|ausführen|bearbeiten)',
],
  cancellationHints: [
    '(brauche|benötige|möchte|will) ~4 nicht mehr|zurücktreten|trete ~5 zurück|woanders|vor dem versand',
  ],
  invoice: [
    `${DOCUMENT}|mwst|mehrwertsteuer|umsatzsteuer*|ust|vorsteuer*|steuernummer|(dokument|nachweis|unterlagen|pdf|etwas) ~7 (buchhaltung|steuer*|finanzamt|arbeitgeber)|(buchhaltung|steuerberater*|finanzamt|steuererklärung) ~6 (braucht|benötigt|verlangt|dokument|nachweis|unterlagen)`,
  ],
  invoiceHints: [
    'firmen*|buchhaltung|steuer*|netto|ausgewiesen*',
    'unterlagen|dokument|gewerb*|gmbh|absetzen|spesen|brutto|aufstellung',
  ],
  productQuestion: [
    '(ist|sind) (es|das|der|die|diese[rs]?|er|sie) ~6 (geeignet|kompatibel|*fest|*geeignet|*tauglich|wasserdicht|*frei|vegan|waschbar|*verstellbar|abnehmbar|dimmbar|erhältlich|verfügbar|lieferbar|enthalten|dabei|aus (echtem|\\w+ oder))',
    '(passt|passen|funktioniert|geht|läuft|eignet sich) (es|das|der|die|diese[rs]?|er|sie) ~3 (auch|für|mit|zu|zum|zur|auf|in|an|ohne)|(kann|darf) (man|ich) ~8 (verwenden|benutzen|nutzen|waschen|reinigen|anschließen|einstellen|betreiben|montieren|einnehmen|laden|nachkaufen)|(darf|kann) ~3 in (die|den) (spülmaschine|mikrowelle|waschmaschine|trockner|backofen)',
    'wie (groß|hoch|breit|lang|schwer|tief|dick|laut|viele?|oft|lange hält|funktioniert|reinig*|stell*|wird)|wieviel*|wie (kann|muss|soll) (ich|man)|welche[nrsm]? (größe|maße|material|akku|batterien|modell|inhaltsstoffe|leistung|durchmesser|farbe|alter|stoff)|woraus|gibt es ~5 (auch|in|anleitung|ersatzteil*)|(haben|führen|verkaufen) sie ~4 auch|wieder (verfügbar|lieferbar|erhältlich|auf lager)|vor dem kauf|bevor ich ~2 (kaufe|bestelle)|unterschied zwischen|wo ~4 (hergestellt|produziert)|enthält (das|der|die|es)|hat (das|der|die|es) ~2 (eine?|einen)',
    '(finde|verstehe|weiß) nicht ~1 wie|(hilft|helfen|wirkt) ~3 (bei|gegen)|einen (tipp|trick)|wie (man|ich)',
'(wenn|falls) ich ~3 (kaufe|bestelle)|wieder (rein|herein|da|vorrätig)|unbedenklich',
'(interessieren|wissen|wüsste gerne?|fragen|sagen) (ob|wie|welche*|aus welchem) (?!~2 (bestellung|paket|lieferung|erstattung|ware|geld))\\w+|^(schaltet|hält|hat|wird|lässt|geht|läuft|braucht|benötigt|verträgt|färbt|fällt|fallen) (der|die|das|sich) (?!bestellung|paket|lieferung|erstattung|ware|geld|betrag|nicht)\\w+',
'^(verkaufen|führen|bieten) sie|^(passen|gehen|sind) die (?!waren|artikel|pakete|schuhe nicht)\\w+ (in|auf|für|zu|auch)',
],
  productQuestionHints: [
    'kompatibel|geeignet|maße|abmessung*|material|inhaltsstoffe|spülmaschine*|*anleitung|garantie|größe|gewicht|frage|wissen ob|sagen ob|kann man|gibt es|ist (das|der|die|es)',
    'länge|*länge|breite|höhe|durchmesser|fassungsvermögen|watt|volt|cm|liter|*allergi*|alter|draußen|backofen|induktion*|ersatzteil*|nachfüll*|empfehlen|wie|was (ist|bedeutet|wiegt)|welche*|kann (das|der|die)',
    '(muss|darf|soll|braucht) man|genug|reich(t|en)',
  ],
  other: [
    'bedanken|danke sagen|(sehr|super|total|rundum) zufrieden|begeistert|(tolle[rs]?|super|top) (service|produkt|qualität|ware)|alles (bestens|super|prima)|großhandel*|mengenrabatt|rabatt*|kooperation|zusammenarbeit|influencer*|keine ~1 (nachrichten|mails|werbung)|erledigt',
    'anderen (verkäufer|händler|shop)|händler(preis*|konditionen)|beliefern|wiederverk*|vertrieb*|gefreut|liebt (es|ihn|sie)|frohe (weihnachten|ostern|feiertage)|produkttest*|muster|(unsere|meine[nm]?) (agentur|dienstleistung*|kanal|blog)|seo|praktikum|stellenangebot*|meine[r]? ~1 daten|dsgvo|ignorieren sie|(inzwischen|doch noch|mittlerweile) (angekommen|da|aufgetaucht)|(danke|dank) für (die|ihre|den) (schnelle*|hilfe|tolle*)',
    '(schreiben|kontaktieren) sie ~3 nicht mehr',
'(funktioniert|passt|läuft) (jetzt )?(einwandfrei|perfekt|super|prima|bestens|tadellos)|da jemand|wir sind ~2 (*hersteller|*lieferant|*agentur|*unternehmen|verein)|preisliste|spende*',
'(hätten|haben) sie interesse|sponsor*',
'problem ~4 (gelöst|behoben|geklärt)|bescheid geben',
],
  otherHints: ['bewertung|rezension|sterne|perfekt|klasse|weiter so'],
  complaint: ['jedes mal|ständig|dauernd|egal (was|wie)|nicht mehr|nur noch|probiert|versucht|ersten (mal|gebrauch|benutzung|wäsche)|problem|trotz|obwohl|ersten? (nacht|tag|woche|einsatz|versuch)|die ganze zeit|immer wieder|plötzlich|auf einmal|kaum|nicht richtig',
'nicht$',
],
  irrelevant: [
    `(möchte|will|brauche|benötige|wünsche|verlange) ~3 keine? (${REMEDY}|${DOCUMENT})|keine? ${REMEDY} (nötig|notwendig|gewünscht|sondern|bitte)|(möchte|will|bitte) ~4 nicht (stornieren|zurück ?(geben|schicken|senden)|umtauschen|erstatten)|(statt|anstatt|anstelle) (einer )?${REMEDY}|(${REMEDY}|${DOCUMENT}|stornieren|zurückschicken) (möchte|will|brauche) ich ~1 (nicht|keine)|nicht um (eine|die) \\w+`,
    `(laut|auf der) rechnung (stehen|sind|sollten)|${DOCUMENT} (anbei|liegt (mir )?vor|habe ich (noch(?! nicht| keine)|schon|bereits))|(sonst|ansonsten|andernfalls) ~5 storn*`,
    'falsche[ns]? \\w+ (bestellt|gewählt|ausgewählt|gekauft|angegeben)|(alte[rs]?|bisherige[rs]?) ~3 (kaputt|defekt)|fehlt ~3 spur|(geld|*erstattung|gutschrift) fehlt|(sendungsverfolgung|sendungsnummer|tracking*) ~3 (funktioniert|tut sich|geht|passiert) ~3 nichts?|geht (so|das|gar) nicht$',
    'seit ~3 tut sich ~1 nichts',
    '(laut )?sendungsverfolgung(?= ~4 (retoure|rücksendung))',
'(?<=(die|meine) (*erstattung|gutschrift) )(sollte|ist|kam|hätte) ~6 (da sein|angekommen|eingegangen|da|an)|ersatz (?=ist ~2 (angekommen|da))|(ist|war) ~1 (der|die|das) richtige|(?<=(geld|betrag) ist )~3 nicht ~2 (angekommen|eingegangen|da)',
'(?<=absender )zurück*',
'(?<=*erstattung )sollte ~5 da sein',
'(?<=erstattet )bezahlt (habe|hatte) ich',
'entspricht (?=nicht \\w+ (vorstellungen|erwartungen))',
],
};
