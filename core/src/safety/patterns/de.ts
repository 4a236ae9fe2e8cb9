import type { SafetyPatterns } from '../hazards';

export const BODY_PART =
  '(*finger|fingern|fingerkuppe|daumen|hand|hände|händen|handgelenk*|handfläche|arm|arme|armen|unterarm|bein|beine|beinen|schienbein|fuß|füße|füßen|ferse|zeh|zehen|knie|knöchel|gesicht|lippe|lippen|mund|zunge|zahnfleisch|gaumen|hals|rachen|auge|augen|ohr|ohren|ohrläppchen|nase|kopf|hinterkopf|schläfe|ellenbogen|ellbogen|wade|stirn|kopfhaut|nacken|brust|rücken|haut|zahn|wange|wangen|kinn|oberschenkel|schulter|hüfte|rippe|rippen|pfote|bauch|körper)';
export const DEPENDANT =
  '(sohn|sohnes|tochter|kind|kindes|kinder|baby|babys|kleinkind|säugling|enkel*|nichte|neffe|(der|die|unser|unsere|mein|meine) kleiner?|*jährige*|hund|hündin|welpe|katze|kater)';
export const PERSON = `(ich|mich|mir|wir|uns|frau|mann|mutter|vater|oma|opa|freund|freundin|${DEPENDANT})`;
const WOUNDED =
  '(geschnitten|aufgeschnitten|aufgeschlitzt|gestochen|verbrannt|verbrennt|verbrenne|eingeklemmt|geklemmt|gequetscht|aufgeschürft|geritzt|aufgeritzt|geprellt|verstaucht|weh ?getan)';
const SYMPTOM =
  '(ausschlag|ausschläge*|hautausschl*|pusteln|quaddeln|nesselsucht|juckreiz|juckt|jucken|juckte*|juckend*|gejuckt|schwellung*|geschwollen*|angeschwollen*|zugeschwollen*|schwoll*|schwillt|rötung*|hautrötung*|gerötet*|reizung*|hautreizung*|hautirritation*|entzündung*|entzündet*|bläschen|ekzem*)';
const ELECTRICAL_PART = '(akku*|batterie*|powerbank|netzteil|ladegerät|stecker|steckdose|*kabel)';

export const GERMAN_SAFETY_PATTERNS: SafetyPatterns = {
  injury: [
    'verletz*|*verletzung*|wunde|(schnitt|platz|brand|schürf|fleisch)wunde*|blutet*|bluten*|geblutet|blutig*|blut|blutung*|bluterguss|blaue flecken?|prellung*|gehirnerschütterung|verbrennung*|verbrüh*|verätz*|brandblase*|narbe|bewusstlos|ohnmächtig|unfall',
    `(mich|mir|sich|uns|ihm|ihr) ~9 ${WOUNDED}`,
    `${BODY_PART} ~3 (${WOUNDED}|aufgerissen|aufgeschlagen|aufgekratzt|angeschlagen|getroffen|ausgebissen)|(schnitt|schneidet|stach|klemmte|verbrannte|quetschte) ~5 (${BODY_PART}|mich|sich)`,
    `(mir|sich) ~4 ${BODY_PART} ~1 (gebrochen|abgebrochen|gestoßen|verdreht|zerkratzt)|(splitter|scherbe|beule|schnitt|striemen) ~1 (im|am|in|an|auf) ~1 ${BODY_PART}|tiefe[nr] schnitt`,
    `(ins|in die|in das|an den|auf den|gegen den|über die|über den) ${BODY_PART} ~1 (geflogen|gespritzt|geschnellt|geschlagen|geknallt|gefallen|gesprungen)|(flog|spritzte|schlug|knallte|schnellte|fiel) ~5 (ins|an den|auf den|gegen den) ${BODY_PART}`,
    'stromschlag*|elektrische[nr] schlag|schlag (bekommen|abbekommen|gekriegt|versetzt)|(bekomm*|bekam|krieg*) ~6 einen ~1 schlag|gewischt (bekommen|gekriegt)|unter strom',
    'krankenhaus|notaufnahme|notarzt|krankenwagen|rettungswagen|rettungsdienst|notruf|giftnotruf*|klinik|tierklinik|ambulanz|notdienst|genäht werden|stichen genäht|ärztlich* (behand*|versorg*|hilfe)|(zum|beim|zur|bei der) (*arzt|*ärztin|doktor)|krankgeschrieben|schmerzensgeld',
    `gestürzt|stürzte|hingefallen|${PERSON} (ist|bin|sind|wäre) ~6 (heruntergefallen|runtergefallen|rausgefallen|herausgefallen|ausgerutscht|(boden|rücken|kopf) (gefallen|gelandet))`,
    `(unter|auf|mit|neben) ~1 ${PERSON} ~2 (zusammengebrochen|zusammengeklappt|eingeknickt|weggeknickt|umgekippt|gekippt|eingestürzt)|auf ~1 ${DEPENDANT} gefallen|(kippte|fiel|brach) ~4 (auf|unter) ~1 ${PERSON}`,
    '(in der hand|beim trinken) ~2 (zersprungen|geplatzt|zerplatzt|zersplittert)|(während der|bei voller|bei der) fahrt ~5 (gebrochen|gelöst|abgefallen|blockiert|geöffnet|aufgegangen)|(zusammengebrochen|eingeknickt|zusammengeklappt|gebrochen|gerissen) (als|während) ~4 (saß|stand|lag|schaukelte)|bremsen? ~4 versagt*',
    `(kochend*|heiße[rsn]) (wasser|tee|kaffee|öl|fett|dampf|wachs) ~6 (über|auf) ~2 ${BODY_PART}|knapp ~4 (${BODY_PART}|${DEPENDANT}) ~3 (vorbei|verfehlt)|hätte ~5 (schlimm|böse|tödlich|ins auge) (enden|ausgehen|gehen)`,
    '(zum glück|gott sei dank|glücklicherweise) ~3 (niemand* ~1 (verletzt|passiert)|nichts ~1 passiert)',
    'gefährlich*|lebensgefähr*|lebensgefahr|sicherheitsrisiko|sicherheitsmangel|sicherheitsproblem|gesundheitsgefähr*|gesundheitsschäd*|eine gefahr|(blanke|offene|freiliegende)[nrs]? (drähte|draht|kabel|adern|kontakte)|(drähte|adern|draht|litzen) ~3 (frei|blank|offen)',
    'erbrochen|erbrechen|erbricht|(mich|sich|uns) ~6 übergeben|gekotzt|durchfall|übelkeit|schwindel|schwindelig|schwindlig|vergift*|*vergiftung|herzrasen|(magen|bauch)(krämpfe|schmerzen)|krampfanfall|kohlenmonoxid|dämpfe',
    '(mir|ihm|ihr|uns) (ist|war|wurde|wird) ~3 (übel|schlecht)|(ist|war|wurde|wird) (mir|ihm|ihr|uns|meine[rm] \\w+) ~3 (übel|schlecht)|krank (geworden|gemacht)|*schmerzen ~2 bekommen|(starke|heftige|bekomme|bekam) ~2 *schmerzen',
    '(glassplitter|glasscherbe*|metallspäne|metallsplitter|metallstück*|plastiksplitter|plastikstück*) ~2 (im|in) ~1 (essen|brei|*futter|pulver|tee|getränk|müsli|mund)|(im|in der) (essen|brei|*futter|pulver|tee|müsli|*nahrung) ~4 (*splitter|*scherbe*)|gasgeruch|nach gas|gas ~2 (tritt|strömt|ausgetreten|entweicht)|(tritt|strömt|entweicht) ~3 gas',
'(übergibt|übergab|übergebe|übergeben) (sich|mich|uns)|erbrach|kotzt(?! mich)|kotzte|verätzt|blutete|stürzte',
],
  allergy: [
    'allergische[nr]? (reaktion*|schock)|allergisch ~3 reagiert|reagier* ~5 allergisch|allergie ~2 (bekommen|ausgelöst|entwickelt)|hautreaktion*|anaphyla*|antihistamin*|asthmaanfall',
    'atemnot|atembeschwerden|atemprobleme|luftnot|(keine|kaum|schlecht|schwer) (noch )?luft (mehr )?(bekommen|gekriegt)|(bekam|bekomme|bekommt|kriegt|kriege) ~4 (keine|kaum|schlecht|schwer) (noch )?luft|(kaum|nicht|schwer) (mehr |noch )?atmen',
  ],
  fire: [
    'feuer|feuerwehr|flammen|stichflamme|brand|(wohnungs|kabel|schwel|zimmer)brand|brand(geruch|fleck*|loch|spur*|gefahr|gefährlich|schaden)|gebrannt|abgebrannt|brannte|zu brennen|rauch|raucht|rauchte|rauchen|geraucht|rauchentwicklung|rauchwolke|qualm*|gequalmt|funken|funkt|funkte|gefunkt|funkenflug',
    'geschmolzen*|angeschmolzen*|schmilzt|schmolz|schmelzen|verschmort*|geschmort|durchgeschmort|angeschmort*|schmort*|schmorgeruch|verkohlt*|angesengt|versengt|sengfleck*|sengspur*|entzündete sich|sich ~2 entzündet(?<=(selbst|akku|gerät) \\w+)|feuerlöscher|*kokel*|explodier*|explosion|(lauten?|lauter|einen|einem) knall|geknallt|überhitz*|kurzschluss|um die ohren geflogen|in die luft (geflogen|gegangen)',
    '(riecht|roch|stinkt|stank|geruch) ~4 (verbrannt*|angebrannt*)|verbrannt* ~1 (geruch|gerochen|riecht)',
    `(so|zu) heiß ~7 (anfassen|berühren|halten|anzufassen)|(glühend|kochend) heiß|${ELECTRICAL_PART} ~5 ((extrem|sehr|total|richtig) heiß|aufgebläht|bläht|gewölbt|wölbt|aufgequollen|glüht*|zischt*|knistert*|verbrannt|schwarz (geworden|verfärbt))|aufgeblähte[rn]? akku`,
    '(sicherung*|fi|schutzschalter) ~4 (rausgeflogen|geflogen|raus|rausgehauen|ausgelöst|rausgesprungen)|(fliegt|flog) ~5 (sicherung|fi)',
'brennt (lichterloh|durch)|in (rauch|flammen) auf*|durchgeschmolzen|funken sprüh*|sprüh* ~2 funken',
],
  choking: [
    'erstick*|verschluckt*|runtergeschluckt|gewürgt|würgte|würgen|stranguli*|blau angelaufen|luftröhre|eingeatmet',
    `(im|in den) (hals|rachen) ~1 (stecken*|steckte|geraten|bekommen)|um den hals ~3 (gewickelt|gelegt|verfangen|gezogen)|aus dem mund ~1 (holen|geholt|gezogen|ziehen|gefischt|fischen)|${DEPENDANT} ~6 (im mund|in den mund (genommen|gesteckt)|geschluckt)`,
  ],
  symptom: [
    SYMPTOM,
    `rote[n]? (flecken|punkte|stellen|pickel)|${BODY_PART} ~4 (brennt|brennen|brannte*|gebrannt|knallrot|feuerrot|(ganz|total|komplett) rot|rot (geworden|und)|wund|gereizt|eitert|eitern|schält|taub|voller (pickel|blasen|flecken))|(brennt|brannte|brennen) ~4 ${BODY_PART}|blasen (an|am|auf|im) ~1 ${BODY_PART}`,
  ],
  attribution: [
    'bekommen|bekam|gekriegt|verursacht*|ausgelöst|löst*|führte?|geführt|hervorgerufen|davon|danach|seitdem|schlimmer|verschlimmert|nach ~3 (anwendung|auftragen|tragen|benutzung|gebrauch|einnahme|minuten)|fing ~6 an',
  ],
  harmless: [
    'feuer und flamme|rauch (grau|glas)|brand neu|(frist|recht|rechte|pflicht*|vertrag|richtlinie*) ~2 verletz*|(pflicht|vertrags|rechts|markenrechts)verletzung*|(schokolade|pralinen|kerzen?|seife|gummibär*|eis|eiswürfel|butter|creme) ~5 (geschmolzen|schmilzt|schmelzen)|geschmolzen (an|angekommen|geliefert)|(klein|groß|eng|weit|schmal|kurz|lang|gut|schlecht|schief|knapp) geschnitten|(lampe|birne|led|licht|kerzen?|docht) ~6 (gebrannt|brannte)(?<=(stunden?|minuten|tage?|wochen?|kurz|lange|nie|einmal) \\w+)|den ausschlag (gab|gegeben)|(reiner|ein|alles|totaler) schwindel',
    '(war|lag|bin) ~4 im krankenhaus ~8 (*frist|verpasst|abholen|zurück*)',
    `(gegen|lindert|lindern|linderung|beruhigt|hilft|half|nimmt|reduziert|stoppt|verhindert|mildert|neige zu|leide (an|unter)) ~4 ${SYMPTOM}( (und |oder )?${SYMPTOM})?|(bei|für) ((meine[rmn]?|trockene[rn]?|starke[mn]?|leichte[mn]?|und) ){0,3}${SYMPTOM}`,
    `${SYMPTOM} ((sehr|ist|sind|war|waren|hat|wurde|wird|lässt|ließ|ging|geht|sofort|schnell|deutlich|fast|komplett) ){0,4}(weg|verschwunden|gelindert|nachgelassen|zurückgegangen|abgeklungen|aufgehört|besser|weniger|zu lindern)`,
    `(kann|können|könnte) (es|das|man|sie|er|(der|die|das|diese[rs]?) \\w+) ~3 (überhitzen|explodieren|schmelzen|feuer fangen|ersticken|verletzen|(${SYMPTOM}|allergische reaktion*) (auslösen|verursachen|hervorrufen))`,
    '(?<=^|,|hallo |frage )(ist|sind) (es|das|(der|die|das|diese[rs]?) \\w+) (für ~1 \\w+ )?(gefährlich|gesundheitsschädlich)|(?<=^|,)(besteht|gibt es) ~4 (*gefahr)|überhitzungsschutz|(schutz (vor|gegen)|geschützt gegen) \\w+|verschluckt werden',
    `(empfindliche|trockene|fettige|reife|sensible|helle)[rn]? haut|in der hand (ab|zer|auseinander|durch)?(gebrochen|gefallen|gegangen)|${BODY_PART} ~2 zu (eng|weit|groß|klein|kurz|lang)|zu (eng|weit|groß|klein) ~2 ${BODY_PART}|${BODY_PART} ~3 (toll|besser|weich|weicher|glatt|glatter|schön)|(scharf|heiß) genug|(nicht|kaum) ~2 (heiß|scharf)|wie heiß|(?<!(in|an|auf|mit|mir|sich) )(der|das|ein) (fuß|bein|arm|kopf)(?= (des|der|vom|ist|war) )|keine (reaktion|antwort)`,
`(*arzt|*ärztin|apotheker*) ~3 (empfohlen|geraten)|(bin|als) (*arzt|*ärztin|apotheker*)|(gegen|bei|für|wegen meiner|lindert|hilft) ~2 (*schmerzen|*weh|migräne|*krämpfe*|beschwerden|husten|haarausfall)|(war|bin|waren) ~2 krank ~8 (*frist|verpasst|abholen|zurück*|spät|melden)|(für|geschenk für) (meine?n?|unsere?n?) ~1 ${DEPENDANT}`,
'finger (davon|weg)|hand und fuß|auf den arm|leeren händen|(fliegt|flog*) ~1 in (den müll|die tonne)',
`(riecht|roch|stinkt) ~1 nicht ~1 (verbrannt|verschmort)|brennt ~1 nicht ~3 ${BODY_PART}|ohne ~3 ${BODY_PART} zu brennen`,
`(für|zu) (meine[nmr]?|mein|die|das) ~1 ${BODY_PART}|in meinen augen|meinen augen nicht|(ins|im) auge (gefallen|behalten)|daumen (hoch|drücken|gedrückt)|erkennt ~2 ${BODY_PART}|(rutscht|hält|sitzt|passt|zieht) ~4 ${BODY_PART}|(puppe|figur|tisch|stuhl|stativ|roboter) ~2 (der|das|ein) (arm|bein|kopf|fuß)`,
],
};
