import { BODY_PART, DEPENDANT, PERSON } from '../patterns/de';
import type { CircumstancePatterns } from './circumstancePatterns';

export const GERMAN_CIRCUMSTANCE_PATTERNS: CircumstancePatterns = {
  bodyPart: [
    `${BODY_PART}|ohrlöcher|ohrloch|augenlid*|lider|achseln|dekolleté|steißbein|magen|haare`,
  ],
  dependant: [`${DEPENDANT}|zwerg|neugeborene*|zwillinge`],
  mouth: [
    'mund|maul|(in die|in der) nase|windel|ausgespuckt|hustete|gehustet|husten|röchel*|auf den rücken (klopfen|geklopft)|(teil|teile|stück|perle|perlen|magnet*|knopfzelle|batterie|füllung) ~3 (gefressen|gegessen|abgebissen)',
  ],
  distress: [
    '(ganz|total|richtig|noch|wurde|wurden|war|waren|ist|sind|und) (rot|blau|dick|heiß)|*schmerz*|weh|pocht|kribbel*|gekribbelt|prickel*|taub|nässen|nässt|eiter*|verkrustet|kruste*|infiziert|aufgequollen|verquollen|beule|pickel*|blasen?|flecken|striemen|abdrücke|schält|schuppt|wund|brenn*|sticht|tränen|tränten|verschwommen|pfeifen|spannt|schnitt|schnitte|schramme*|zerkratzt|aufgekratzt|büschel*|reagiert auf',
    'schlimm aus|grün und blau|verfärbt',
  ],
  illness: [
    '(mir|ihm|ihr|uns) ~3 (übel|schlecht|schwarz vor augen|flau)|krank|unwohl|benommen|apathisch|schlapp|*schmerzen|*krämpfe|migräne|fieber|zitter*|gespuckt|spuckt|husten*|hustenanf*|kreislauf*|herzklopfen|humpel*|(kaum|nicht mehr) ~1 (laufen|auftreten|sitzen|schlucken)|ein pflaster|verband|schmerzmittel|krücken|gips|kühlen musste?|[ck]ortison|*arzt|*ärztin|apotheker*|geschrien|frisst nicht',
    'schweißausbr*|herz ~1 (rast*|gerast)|gesabbert|sabber*|gezuckt|zuck(t|te|en|ungen)|schaum vor|krampf*|gekrampft|torkel*|kurzatmig|verwirrt|sehstörung*|nebenwirkung*|symptom*|beschwerden|reaktion(?! (von|ihrer|auf (meine|die)))|haarausfall',
  ],
  exposure: [
    '(nach|seit|seitdem|nachdem|sobald|beim|jedes mal) ~6 (anwend*|auftrag*|aufgetragen|tragen|getragen|trage|benutz*|gebrauch|verwend*|einnahme|genommen|nehme|verzehr|essen|gegessen|gefressen|trinken|getrunken|anfass*|berühr*|sprühen|eincremen|kapsel*|tablette*|leckerli*|*futter)|davon|danach|wegen (ihres|ihrem|des|dieses)',
    '(nach|seit) ~3 (damit|dosis|löffel|portion|haarwäsche)|(minuten|stunden?) (nachdem|später)',
  ],
  harmfulAgent: [
    '(heiße[rsnm]?|kochende[rsnm]?) (*wasser|öl|fett|tee|kaffee|suppe|milch|wachs|kleber|flüssigkeit|inhalt|getränk|brühe)|dampf|säure|*scharf|scharfe[nr]?|scharfkantig*|spitze[nr]|*splitter|*scherbe*|(nadel|nagel|klammer|feder|draht|schraube) ~4 (ragt*|steckte*|stand|bohrte|gebohrt)|flog|flogen|*geflogen|*geschnellt|schnellte|zugeschnappt|geschleudert|geknallt|traf|getroffen|erwischt|landete',
  ],
  failure: [
    'brach|brachen|*gebrochen|riss|*gerissen|*geplatzt|platzte|zersprungen|zersprang|nachgegeben|gab ~2 nach|*geknickt|knickte|klappte|*geklappt|kippte|*gekippt|versagt*|weggerutscht|gelöst|löste|löst sich|abgefallen|abgegangen|aufgegangen|ging ~3 (auf|ab)|krachte|*gekracht|blockiert*|von der (wand|decke)',
  ],
  fall: [
    `${PERSON} (ist|bin|wäre|sind) ~6 (*gefallen|gelandet|*gerutscht|geknallt|aufgeschlagen)|${PERSON} (fiel|landete|lag auf|rutschte|knallte)|(bin|wäre|fiel|landete|lag) ich ~4 (*gefallen|boden|rücken)|sturz|auf die straße (gerannt|gelaufen)|(knapp|direkt|zentimeter) neben`,
    '(durch|in) meinen? (hose|handschuh|schuh|ärmel)|durchschlagen|quer durch|durch (die|den|das) ganzen? (küche|raum|zimmer)|überall (glas|splitter)|(stand|saß|lag|spielte) ~1 daneben|nicht auszudenken|(zum glück|gott sei dank) ~6 (zu ?hause|raum|zimmer|wach|nähe|rechtzeitig|schutzbrille)|(mich|uns) ~2 (getroffen|erwischt|verfehlt)',
  ],
  entrapment: [
    'steckte* ~8 fest|stecken geblieben|eingeklemmt|verkeilt|verheddert|verfangen|hängen geblieben',
  ],
  smallPart: [
    'knopfzelle*|knopfbatterie*|magnet*|perlen?|kügelchen|kleinteil*|kleines? (teile?|stücke?)|füllung',
  ],
  loadBearing: [
    '*leiter|*hocker|*stuhl|stuhlbein|*sitz|*bett|*schaukel|hängematte|*gurt|babytrage|trage|kinderwagen|buggy|fahrrad|roller|pedal|lenker|bremse|sattel*|helm|seil|karabiner|klimmzugstange|haltegriff|*schutzgitter|treppengitter|wagenheber|gehstock|rollator|trampolin|dachbox|*träger',
  ],
  inUse: [
    '(als|während|mit) ~9 (stand|saß|lag|fuhr|hing|schlief|schaukelte|kletterte|drin|darin|drauf|darauf)|auf der (autobahn|straße|treppe)|im verkehr|bergab|fahrt|beim (fahren|sitzen|hinsetzen|schaukeln|klettern|draufsteigen)',
  ],
  electricalPart: [
    '*stecker|steckdose*|eingesteckt|einstecken|kontakte*|ladegerät|laden|aufladen|netzteil|adapter|*kabel|akku*|aku|batterie*|powerbank|trafo|schalter|heiz(lüfter|decke|kissen|gerät)|gerät|usb|motor|lampe|föhn|fön|toaster',
  ],
  heatDamage: [
    '(braun|weich) (geworden|und|verfärbt)|(schwarze|braune)[nr]? (fleck*|stelle*|spuren)|ruß*|verrußt|verformt|blasen geworfen|glüh(t|te|en|end)|(wird|wurde|war|ist) ~3 heiß|beißend*|(roch|riecht|stinkt|stank) ~2 (komisch|seltsam|merkwürdig|nach (plastik|elektronik|strom))|(komische|seltsame|stechende)[rn] geruch|zisch*|gezischt|brutzel*|dick geworden|aufgebläht|gebläht',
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
  ],
  foreignObject: [
    '(stück|stückchen|teil) (glas|metall|plastik|draht|knochen)|(glas|metall|plastik|draht)(stück*|teil*|spän*)|*splitter|*scherbe*|(ein|einen|eine) (stein|nagel|schraube|klammer|nadel)|maden|etwas (hartes|scharfes|spitzes)|fremdkörper',
  ],
};
