/** Nouns that name a kind of product. They also match as the last part of a compound. */
export const GERMAN_PRODUCT_NOUNS = `
abdeckung ablage abroller adapter akku album anhänger anzug armatur armband aufkleber auflage ball
bälle ballon balsam bank batterie becher behälter besen besteck beutel bezug bezüge bikini bluse
body bohrer börse box boxershorts brause bremse brett brille brunnen bügel bürste butter cleanser
cover cream creme decke deo deodorant dichtung diffuser dose drohne drucker dünger eimer einlage
eisen emulsion entferner entsafter falle farbe feile fernglas fernseher feuerzeug figur filter
flasche fluid fogger föhn folie futter gabel garn garnitur gel gerät geschirr girlande gitarre
gitter gläser grill gurt gürtel haken halter halterung hammer handschuh hantel headset heft
heizung helm hemd hobel hocker hoodie hose hülle jacke jeans kabel kalender kamera kamm kanne
kappe kapsel karaffe karte kasten kerze kette kissen kiste klammer klatsche kleber kleid kocher
köder koffer kommode konzentrat kopfhörer korb körbe kostüm kugel lack laken lampe laterne
lätzchen lautsprecher leggings leine leinwand leiste leiter leuchte licht liege löffel lösung
lotion lüfter mäher mantel mappe maschine maske matratze matte maus melder messer mikrofon milch
mittel mixer monitor mühle mütze napf netzteil nudeln ofen öffner ohrring öl ordner organizer
papier parfum paste patrone pfanne pflaster pinsel pistole plane platte poster presse puder
pullover pulver pumpe puppe puzzle pyjama rahmen rasierer regal reibe reifen reiniger ring roboter
rock roller rollo router rucksack sack säckchen säcke säge salbe sandale sauger schal schale
schalter schaufel schaum schere schild schirm schlauch schleifer schloss schlüssel schneider
schnuller schoner schrank schraube schrauber schuh schürze schüssel schwamm seife seil sensor
serum serviette sessel shampoo shirt shorts sieb sitz slip smartwatch sneaker socken sofa spachtel
spender spiegel spiel spielzeug spray sprüher spülung ständer stange steckdose stecker stiefel
stift stöpsel strahler strampler streifen strumpf strümpfe stuhl stühle tablett tablette tafel
tasche tasse tastatur teller teppich thermometer thermostat tinktur tisch toaster topf töpfe
träger trampolin trichter trimmer trockner tropfen tuch tücher tüte uhr unterlage vase ventilator
vernebler vernichter verteiler vorhang waage wagen wanne wärmer wäsche wecker weste windel wischer
würfel zange zelt zerstäuber`;

/** Nouns that as often describe another product. */
export const GERMAN_AMBIGUOUS_NOUNS = `
bad band bett buch duft form glas handy kaffee kur laptop netz oil pad pflege rad reinigung rolle
schutz stab station stein stick tee wachs wasser werkzeug`;
