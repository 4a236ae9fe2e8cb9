import { BODY_PART, DEPENDANT, PERSON } from '../patterns/de';
import type { CircumstancePatterns } from './circumstancePatterns';

export const GERMAN_CIRCUMSTANCE_PATTERNS: CircumstancePatterns = {
  bodyPart: [
    `${BODY_PART}|ohrlöcher|ohrloch|augenlid*|lider|achseln|dekolleté|steißbein|magen`,
  ],
  affectedPerson: ['(mir|ihm|ihr|sich|meine[nmr]?|mein|seine[nmr]?|ihre[nmr]?|am|im|ins|an der|an den|auf der|in den|in die) ~3 (*finger|fingern|fingerkuppe|daumen|lippen?|zunge|zahnfleisch|gaumen|rachen|augen?|stirn|kopfhaut|haut|zahn|wangen?|kinn|oberschenkel|schienbein|knöchel|zeh|zehen|rippen?|pfote|gesicht|gehör)',
'(schlecht|schlechter|kaum noch|nichts mehr) höre(?<=(links|rechts|seitdem|ohr) ~2 höre)|(sehe|sieht) ~2 (verschwommen|doppelt)(?<!sieht man \\w+)|(mich|ihn) ~2 (abgeworfen|umgehauen|umgerissen|gestochen|gebissen|gezwickt|eingeklemmt|geschleudert)|(mich|sich) (lang ?gemacht|hingelegt|überschlagen|gestoßen)|ratscher|(mir|sich) ~5 zugezogen',
'(sohn|tochter|kind|baby|kleine|kleiner|*jährige*|enkel*) ~6 (gebissen|reingebissen|abgeleckt|davon (gegessen|getrunken))|nicht kindersicher',
`(mir|ihm|ihr) ~4 aus (dem|der) ${BODY_PART}`,
],
  dependant: [`${DEPENDANT}|zwerg|neugeborene*|zwillinge`],
  victim: [`(und|während|als|auf|über|neben) (meine?[nm]?|unsere?[nm]?|das|der|die|den) ~1 (${DEPENDANT}|frau|mann|mutter|vater|oma|opa)(?! ~5 (traurig|enttäuscht|untröstlich|sauer|möchte|will|wollte es|braucht|liebt*|mag|auspack*|ausgepackt|aufbau*|ausprobier*|erste[ns]?|geburtstag|fragt*|sagt*|meint*|bemerkt*|gekauft|bestellt|wartet|freut*|gefreut))`],
  mouth: [
    'mund|maul|(in die|in der) nase|windel|ausgespuckt|hustete|gehustet|husten|röchel*|auf den rücken (klopfen|geklopft)|(teil|teile|stück|perle|perlen|magnet*|knopfzelle|batterie|füllung) ~3 (gefressen|gegessen|abgebissen)',
'würg*|(rot|blau) angelaufen|nach luft',
],
  distress: [
    '(ganz|total|richtig|noch|wurde|wurden|war|waren|ist|sind|und) (rot|blau|dick|heiß)|*schmerz*|weh|pocht|kribbel*|gekribbelt|prickel*|taub|nässen|nässt|eiter*|verkrustet|kruste*|infiziert|aufgequollen|verquollen|beule|pickel*|blasen?|flecken|striemen|abdrücke|schält|schuppt|wund|brenn*|sticht|tränen|tränten|verschwommen|pfeifen|spannt|schnitt|schnitte|schramme*|zerkratzt|aufgekratzt|büschel*|reagiert auf',
    'schlimm aus|grün und blau|verfärbt',
  ],
  illness: [
    '(mir|ihm|ihr|uns) ~3 (übel|schlecht|schwarz vor augen|flau)|krank|unwohl|benommen|apathisch|schlapp|*schmerzen|*krämpfe|migräne|fieber|zitter*|gespuckt|spuckt|husten*|hustenanf*|kreislauf*|herzklopfen|humpel*|(kaum|nicht mehr) ~1 (laufen|auftreten|sitzen|schlucken)|ein pflaster|verband|schmerzmittel|krücken|gips|kühlen musste?|[ck]ortison|*arzt|*ärztin|apotheker*|geschrien|frisst nicht',
    'schweißausbr*|herz ~1 (rast*|gerast)|gesabbert|sabber*|gezuckt|zuck(t|te|en|ungen)|schaum vor|krampf*|gekrampft|torkel*|kurzatmig|verwirrt|sehstörung*|nebenwirkung*|symptom*|beschwerden|reaktion(?! (von|ihrer|auf (meine|die)))|haarausfall|(gehen|fallen|fielen|gingen) ~2 haare aus',
'*weh|halskratzen|kratzen im hals|eiter*|infiziert|infektion|blutvergiftung|geschwür*|schorf|abszess|bindehaut*|hornhautverletzung|schleudertrauma|bänderriss|chirurg*|*operiert|not op|magenspiegelung|darmverschluss|inhalator|asthmaspray|infusion|verschrieben bekommen|diagnos*|engegefühl|reizhusten|niesanf*|niesen|kreidebleich|nicht ansprechbar|verheilt|tut ~3 weh|schmerzt|schmerzhaft*',
'notfall(set|pen|spray|medikament*)|adrenalin*|epi ?pen',
'gestorben|verendet|eingeschläfert|ging es (mir|ihm|ihr|uns) ~2 (dreckig|schlecht|elend|mies)|puls (auf|von|raste)|(knochen|arm|bein|rippen|*hals|schlüsselbein|nasenbein)bruch|rote[n]? (striemen|abdrücke)|verbrand',
'bereitschafts(dienst|praxis)|notfall(praxis|ambulanz)|*klinik|spital|intensivstation|sanitäter*|rettung gerufen|in die praxis|116 ?117',
],
  exposure: [
    '(nach|seit|seitdem|nachdem|sobald|beim|jedes mal) ~6 (anwend*|auftrag*|aufgetragen|tragen|getragen|trage|benutz*|gebrauch|verwend*|einnahme|genommen|nehme|verzehr|essen|gegessen|gefressen|trinken|getrunken|anfass*|berühr*|sprühen|eincremen|kapsel*|tablette*|leckerli*|*futter)|davon|danach|wegen (ihres|ihrem|des|dieses)',
    '(nach|seit) ~3 (damit|dosis|löffel|portion|haarwäsche)|(minuten|stunden?) (nachdem|später)',
  ],
  harmfulAgent: [
    '(heiße[rsnm]?|kochende[rsnm]?) (*wasser|öl|fett|tee|kaffee|suppe|milch|wachs|kleber|flüssigkeit|inhalt|getränk|brühe)|dampf|säure|*scharf|scharfe[nr]?|scharfkantig*|spitze[nr]|*splitter|*scherbe*|(nadel|nagel|klammer|feder|draht|schraube) ~4 (ragt*|steckte*|stand|bohrte|gebohrt)|flog|flogen|*geflogen|*geschnellt|schnellte|zugeschnappt|geschleudert|geknallt|traf|getroffen|erwischt|landete',
'flüssigkeit|chemikalie*|ätzend*|lauge|klinge|batterien? ~3 ausgelaufen|(gespritzt|getropft|geschwappt|gelaufen)',
],
  failure: [
    'brach|brachen|*gebrochen|riss|*gerissen|*geplatzt|platzte|zersprungen|zersprang|nachgegeben|gab ~2 nach|*geknickt|knickte|klappte|*geklappt|kippte|*gekippt|versagt*|weggerutscht|gelöst|löste|löst sich|abgefallen|abgegangen|aufgegangen|ging ~3 (auf|ab)|öffnete sich|von (selbst|allein*) geöffnet|krachte|*gekracht|blockiert*|von der (wand|decke)',
'zerlegt|zerborsten|zerfetzt|verbogen',
'abgeschert|umgefallen|gekentert',
],
  fall: [
    `${PERSON} (ist|bin|wäre|sind) ~6 (*gefallen|gelandet|*gerutscht|geknallt|aufgeschlagen)|${PERSON} (fiel|landete|lag auf|rutschte|knallte)|(bin|wäre|fiel|landete|lag) ich ~4 (*gefallen|boden|rücken)|sturz|auf die straße (gerannt|gelaufen)|(knapp|direkt|zentimeter) neben`,
    '(durch|in) meinen? (hose|handschuh|schuh|ärmel)|durchschlagen|quer durch|durch (die|den|das) ganzen? (küche|raum|zimmer)|überall (glas|splitter)|(stand|saß|lag|spielte) ~1 daneben|nicht auszudenken|(zum glück|gott sei dank) ~6 (zu ?hause|raum|zimmer|wach|nähe|rechtzeitig|schutzbrille)|(mich|uns) ~2 (getroffen|erwischt|verfehlt)',
'kopfüber|über den lenker|hindurchgefallen|durchgefallen|durchgerutscht',
],
  entrapment: [
    'steckte* ~8 fest|stecken geblieben|eingeklemmt|verkeilt|verheddert|verfangen|hängen geblieben',
  ],
  smallPart: [
    'knopfzelle*|knopfbatterie*|magnet*|perlen?|kügelchen|kleinteil*|kleines? (teile?|stücke?)|füllung',
  ],
  nearMiss: ['(fast|beinahe|um ein haar|hätte|wäre) ~6 (erschlagen|getroffen|*gefallen|begraben|überfahren|ertrunken|gestorben|sterben|treffen|verloren|unfall|schlimmer*|passieren können)|(riesen|großen|furchtbaren)? ?schreck|todesangst|unter schock',
'hätte ~6 können|nicht vorstellen was|was wäre|diesmal (nichts|niemand*)',
],
  unsafeCondition: ['(weg|ab|raus|heraus|hoch|davon|auseinander)(geflogen|geschossen|geschleudert)|(flog|schoss) ~2 (ab|weg|durch|heraus|raus|hoch)|(an die decke|durch die luft|quer durch) ~3 (geschossen|geflogen|geschleudert|geknallt)|(lief|rannte) ~2 auf die straße|auf die straße (gerannt|gelaufen)',
'(sieht|sehe) ~2 (kupfer|drähte|adern|litzen)|(kupfer|drähte|adern) ~3 (sehen|sichtbar|raus|heraus)|isolierung ~4 (offen|gerissen|aufgeplatzt|gebrochen|ab)|strom (auf dem|am) gehäuse|wasser ~5 (in|auf) (die steckdose|den stecker|die elektrik|den sockel)|in der steckdose (stecken|hängen)|elektrisiert|(einen|eine|eins) (gezogen|gepfeffert|verpasst) bekommen',
'(nadel|stecknadel|rasierklinge|nagel|nägel|tackerklammer|scherbe) ~4 (steckte*|gefunden|ragt*|herausragt|eingenäht|steht raus)|(steckte|ragt|ragte|fand) ~3 (nadel|stecknadel|nagel|draht|klinge|scherbe)|(messer|rasiermesser)scharfe?n? (kanten?|rand|ecken?)|(sehr|extrem|total) scharfe?n? (kanten?|ecken?)|(kanten?|rand|ecken?) ~3 (messerscharf|rasiermesserscharf|(sehr|extrem) scharf)',
'giftig*|asbest|bleihaltig|schadstoffbelast*|salmonellen|listerien|nicht deklariert*|(nüsse|erdnüsse|allergene?|gluten|sesam) ~7 nicht (angegeben|aufgeführt|gekennzeichnet|auf)|produktrückruf|rückrufaktion|gefahr|(jemand|ein kind) ~4 (zu schaden|sterben|umkommen)|zu schaden gekommen',
`tinnitus|gehörschaden|geblendet|nasenbluten|blaues auge|geröntgt|röntgen|operiert|zahn ~2 (abgebrochen|verloren|raus)|(kopf|gesicht) unter wasser|schummrig|schwummrig|umgekippt(?<=${PERSON} (ist|bin) ~3 umgekippt)|zusammengesackt(?<=${PERSON} (ist|bin) ~3 zusammengesackt)`,
'(spüre|spürt|spürte|merke|merkt|fühle) ~3 (strom|spannung)|strom ~2 (gespürt|abbekommen)|(ein|durch|an)gebrannt*|verbrannt*|abgefackelt|aus sicherheitsgründen|kribbelt',
],
  fuel: ['gas|gas(flasche|kartusche|schlauch|kocher|grill)|propan|butan|benzin|kraftstoff|ethanol|kocher|campingkocher|brenner|druckminderer'],
  escape: ['zisch*|undicht|leckt|riecht|roch|strömt|entweicht|läuft ~2 aus|tropft'],
  experience: ['normal|soll das|warum|wieso|sorgen|seit*|nach|jetzt|nun|schon|ständig|war|wurde|hatte|habe|bin|bei mir|hilfe|tun|*erstatt*|ersatz'],
  safeguard: ['bremsen?|*bremse|kindersicherung|sicherheits(gurt|ventil|verschluss|schalter|bügel|abschaltung)|*schutzgitter|treppengitter|rausfallschutz|schutzhaube|kindersitz|babyschale|gurtschloss|schwimm(weste|flügel|sitz|ring|hilfe)|abschaltautomatik|automatische abschaltung|lenkung'],
  malfunction: ['nicht (mehr )?(reagiert|funktioniert|gegriffen|gehalten|ausgelöst|eingerastet|gebremst)|(reagiert|funktioniert|greift|hält|rastet|ging|zieht|löst)e? ~2 nicht|ausgefallen|ohne wirkung|luft verloren|aufbekommen',
'schaltet ~3 nicht ~1 (ab|aus)',
],
  loadBearing: [
    '*leiter|*hocker|*stuhl|stuhlbein|*sitz|*bett|*schaukel|hängematte|*gurt|babytrage|trage|kinderwagen|buggy|fahrrad|roller|pedal|lenker|bremse|sattel*|helm|seil|karabiner|klimmzugstange|haltegriff|*schutzgitter|treppengitter|wagenheber|gehstock|rollator|trampolin|dachbox|*träger',
  ],
  inUse: [
    '(als|während|mit) ~9 (stand|saß|lag|fuhr|hing|schlief|schaukelte|kletterte|drin|darin|drauf|darauf)|auf der (autobahn|straße|treppe)|im verkehr|bergab|fahrt|beim (fahren|sitzen|hinsetzen|schaukeln|klettern|draufsteigen)',
'mit mir|unter mir|während|unter (meinem|seinem|ihrem) gewicht|bei der benutzung|beim (training|reifenwechsel|benutzen|aufstehen|spielen)',
'(saß|stand|lag|hing) ~2 (drauf|darauf|drin|darin|drunter|darunter)',
],
  electricalPart: [
    '*stecker|steckdose*|eingesteckt|einstecken|kontakte*|ladegerät|laden|aufladen|netzteil|adapter|*kabel|akku*|aku|batterie*|powerbank|trafo|schalter|heiz(lüfter|decke|kissen|gerät)|gerät|usb|motor|lampe|föhn|fön|toaster',
  ],
  heatDamage: [
    '(braun|weich) (geworden|und|verfärbt)|(schwarze|braune)[nr]? (fleck*|stelle*|spuren)|ruß*|verrußt|verformt|blasen geworfen|glüh(t|te|en|end)|(wird|wurde|war|ist) ~3 heiß|beißend*|(roch|riecht|stinkt|stank) ~2 (komisch|seltsam|merkwürdig|nach (plastik|elektronik|strom))|(komische|seltsame|stechende)[rn] geruch|zisch*|gezischt|brutzel*|dick geworden|aufgebläht|gebläht',
'nach (plastik|gummi) (riecht|stinkt|roch)|knister*|geknistert|immer dicker',
'geglüht',
'(ist|war|sind) (ganz|jetzt|völlig|komplett) schwarz|zu stinken|erhitzt|heißgelaufen',
'geplatzt|aufgeplatzt|hochgegangen',
'verschmolzen|zusammengeschmolzen',
],
  discharge: [
    'geblitzt|blitzte|(ein|einen|einem) ~1 (blitz|knall|lichtbogen)|gepufft|puff|peng|knallte',
  ],
  powerLoss: [
    'strom ~1 (weg|ausgefallen)|kein strom mehr im|stromausfall|sicherung*|(ganzen?|halben?) (haus|wohnung)|alles dunkel',
  ],
  eating: [
    '*gebissen|biss|kauen|gekaut|beim (essen|trinken)|(im|in meinem|in der) (essen|getränk|müsli|brei|keks|riegel|shake|*futter|mund|pulver)',
    'essen|gegessen|fressen|gefressen|*schlucken|gelutscht|lutsch*',
'gläschen|*nahrung|müsli|*riegel|*pulver|*futter',
'nuckel*|genuckelt|saugte|trank|trinken|kaute|knabber*|füttern|zahnen',
],
  foreignObject: [
    '(stück|stückchen|teil) (glas|metall|plastik|draht|knochen)|(glas|metall|plastik|draht)(stück*|teil*|spän*)|*splitter|*scherbe*|(ein|einen|eine) (stein|nagel|schraube|klammer|nadel)|maden|etwas (hartes|scharfes|spitzes)|fremdkörper',
  ],
};
