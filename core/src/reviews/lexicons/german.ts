import { stopwords } from '@orama/stopwords/german';
import { createLexicon } from './createLexicon';

export const GERMAN = createLexicon({
  language: 'de',
  words: {
    functionWord: `${stopwords.join(' ')} sehr schon noch mal mehr immer ganz gar etwas alles alle allem allen aller viel viele wenig
      mir mich man hab habe haben hätte wäre würde konnte dass ob ab eher echt wirklich einfach überhaupt absolut total sogar
      bisher bereits erst fast zwar trotz trotzdem selbst sonst also halt eigentlich davon dabei danach daran drauf drin rein
      raus weg gibt gab andere anderen anderes beide jeden jeder jede jedem einige einigen mehrere mehreren paar fuer ihn
      vielleicht außerdem zudem ansonsten deshalb deswegen somit insgesamt besonders natürlich endlich mittlerweile inzwischen
      definitiv wahrscheinlich eventuell zumindest gerade extrem ziemlich recht relativ völlig komplett deutlich wohl mega
      manchmal oft meistens teilweise dadurch dafür daher dennoch zuerst zunächst vorher später früher seitdem normalerweise
      offenbar scheinbar anscheinend lediglich ebenfalls ebenso jedenfalls immerhin innen außen oben unten hinten vorne`,
    filler: `neue neuen neu alte alten erste ersten erster zweite zweiten letzten letzte nächsten kleine kleinen kleiner klein große großen groß
      ganze ganzen gleiche gleich kurze kurzer kurzem kurz lange lang einzige einziger einziges zwei drei vier fünf ok okay schnell
      schnelle leicht richtig gekauft kaufen kaufe bestellt bestellen benutzt benutze verwendet verwende erhalten bekommen gemacht macht
      machen geht ging kommt kam lässt finde gesagt sagen erwartet probiert ausprobiert getestet gerne sofort vielen danke bitte wenigen naja ml cm kg`,
    genericNoun: `produkt produkte produkten produkts produktes artikel ware ding dinger teil teile zeug sache sachen gerät geräte mittel
      marke kauf bestellung amazon bewertung bewertungen rezension rezensionen stern sterne sternen punkt punkte zeit tag tage tagen
      woche wochen monat monate monaten jahr jahre jahren stunde stunden minute minuten sekunden nacht morgen abend moment sommer winter
      anfang ende fall grund art weise meinung erfahrung erfahrungen eindruck fazit unterschied vergleich gegenteil gegensatz ordnung
      frau mann sohn tochter kind kinder kindern mutter freund freundin familie leute menschen geld euro finger dank frage idee
      anwendung anwendungen gebrauch benutzung verwendung nutzung einsatz versuch test stelle stellen seite haus hause wohnung nähe
      rest stück menge gefühl alternative lösung wahl hilfe glück hoffnung erwartungen leben hersteller firma vorsicht achtung update
      rückgabe rücksendung geschenk bisschen dauer teilen erstens zweitens schuld hype eigenschaften`,
    nounIntroducer: 'der die das den dem des ein eine einen einem einer eines mit',
    personalPossessive: 'mein meine meinen meinem meiner unser unsere unseren unserem unserer',
    preposition:
      'in im an am auf für fürs bei beim vom von zur zum ins aus nach vor gegen unter über als',
    demonstrative: 'diese dieser dieses diesen diesem',
    copula: 'ist sind war waren hat',
    negator: 'kein keine keinen keinem keiner keinerlei ohne weder',
    trailingNegator: 'nicht nichts nix nie kaum null',
    subordinator: 'dass sodass wenn ob auch nur',
    conjunction: 'und weil da denn',
    contrast: 'aber jedoch allerdings leider obwohl schade manko nachteil minuspunkt abzug',
  },
  verdictWords: 'funktioniert funktionierte funktionieren',
  positive: `gut, gute*, super, toll*, top, prima, klasse, perfekt*, hervorragend*, ausgezeichnet*, wunderbar*, angenehm*, schöne*, zufrieden*,
    begeistert, empfehl*, weiterempfehl*, kaufempfehlung, liebe, beste*, besser, genial*, ideal*, praktisch*, gefällt, spitze, weich*, sanft*,
    geschmeidig*, einwandfrei*, überzeugt, klappt, zuverlässig*, fantastisch*, großartig*, problemlos`,
  negative: `schlecht*, enttäusch*, schrott, müll, mist, katastroph*, furchtbar*, schrecklich*, schlimm*, unangenehm*, eklig*, ekelhaft*,
    ärger*, problem, probleme, mangel*, schwach*, schwierig*, schwer, unzufrieden*, unbrauchbar*, geldverschwendung, rausgeschmissen*,
    rausgeworfen*, abzocke, betrug, falsch*, nerv*, mies*, komisch*, penetrant*, ranzig*, locker, klemmt, finger weg, zu wenig/viel/stark/dünn/dunkel,
    abgeplatzt, blättert, zerkratzt, verbogen, verzogen, verstopft`,
  aspects: {
    effectiveness: `+wirkt/wirken/gewirkt, +wirkung, +wirksam*, -wirkungslos*, -unwirksam*, -nutzlos*, -sinnlos*, -zwecklos, +hilft/half/geholfen/helfen,
      +funktionier*, +effektiv*, +effekt, +erfolg, +besserung/verbesserung, -bringt/brachte/bringen nichts/nix, -nichts/nix gebracht, +zweck, ergebnis*`,
    durability: `-kaputt*, -defekt*, -gebrochen/abgebrochen/zerbrochen/bricht/brach, -gerissen/reißt, -rost/rostet/verrostet, haltbarkeit, lebensdauer,
      +langlebig*, +robust*, +stabil/stabile/stabiler/stabiles, -funktionier*/geht/ging/lädt nicht mehr, -geist auf*, -auseinander*`,
    quality:
      '*qualität, verarbeitung, verarbeitet, +hochwertig*, -minderwertig*, -billig* plastik/material/verarbeitet/gemacht',
    leaks:
      '-undicht*, +dicht, +wasserdicht*, +auslaufsicher*, -ausgelaufen*/auslaufen/ausläuft, -läuft/lief aus, -tropft/tropfte, -leckt',
    smell: '*geruch, geruchs*, riech*, roch/gerochen, duft*, parfüm*, -stink*/stank/gestank',
    taste: '*geschmack, schmeck*, +lecker*',
    texture:
      'konsistenz, textur, -fettig/fettet/fettfilm, -klebrig*, -schmierig*, -wässrig*, -dünnflüssig*, +zieht schnell/gut/super/sofort, +zieht sehr/nicht schnell/gut/richtig/ein, +einzieh*/eingezogen',
    skinReaction:
      '-*ausschlag, -allergisch*, -hautreizung*/reizung*, -irritation*/hautirritation*, -brennt/brennen/gebrannt/brannte, +verträglich*/hautverträglich*, +vertrage*/verträgt, -unverträglich*',
    ingredients: 'inhaltsstoff*, zutaten, zusammensetzung, rezeptur, zusatzstoff*, paraben*',
    size: 'größe/größen/groesse, -zu/etwas klein/groß/eng/kurz/breit/schmal/weit/hoch, -kleiner/größer als, -fällt/fallen klein*/groß/größer, passform, +passt/passen, abmessung*',
    weight: 'gewicht, wiegt, -zu schwer',
    colour: 'farbe/farben/farbton, -verfärb*, -verblass*/ausgeblichen',
    design: 'design, optik, optisch, +schick/schicke, +sieht gut/toll/edel/schön',
    comfort: '+bequem*, -unbequem*, komfort*/tragekomfort, -drückt',
    noise:
      '-geräusch*, -lärm, +leise, -zu/sehr/ziemlich/extrem laut, -klapper*, -quietsch*, -brumm*',
    stability:
      '-wackel*/wacklig*, -instabil*, -rutscht/rutschig*/verrutscht, +rutschfest*, +standfest*, -kippt, -abgefallen, -fällt/fallen ab/um',
    easeOfUse: `handhabung, bedienung, +einfache/leichte anwendung/handhabung/bedienung, +einfach/leicht anzuwenden/aufzutragen,
      +einfach/leicht zu bedienen/benutzen/handhaben, -umständlich*, -kompliziert*, -unhandlich*, +handlich*`,
    setup:
      'montage, montier*, aufbau, aufzubauen, installation, installier*, einrichtung, zusammenbau*',
    instructions: '*anleitung, gebrauchsanweisung, handbuch, beipackzettel',
    cleaning:
      '+leicht/einfach/gut zu reinigen, -schwer/schlecht/kaum zu reinigen, spülmaschine*, +waschbar',
    compatibility: '+kompatib*, -inkompatib*',
    price:
      'preis leistung*, preis/preise/preises/preislich/preisleistung*, +preiswert*, +günstig*, -teuer/teure*, -überteuert*, kostet',
    description:
      '+wie beschrieben/abgebildet/beworben, *beschreibung, -irreführend*, -mogelpackung, -falsche* artikel/produkt/ware',
    authenticity:
      '-fälschung*, -gefälscht*, -fake, -plagiat, +original/originalprodukt/originalware',
    missingParts:
      '-fehlte/fehlten, -teil*/schraube*/zubehör fehlt/fehlen, -fehlende* teil*, -unvollständig*, -halb leer/voll, -halbleer/halbvoll',
    damage:
      '-beschädigt*, -delle/dellen/verbeult*, -zerdrückt*/eingedrückt*, -transportschaden, -kaputt/defekt/geöffnet/zerkratzt an/angekommen/geliefert, -bereits/schon geöffnet/benutzt/offen',
    packaging: '*verpackung, verpackt, karton',
    delivery: 'lieferung, geliefert, lieferzeit, versand, zustellung, -zu spät, -nie angekommen',
    service: 'kundenservice, kundendienst, service, support, verkäufer*, garantie',
    changedMind:
      '-nicht mehr benötigt/gewünscht, -irrtümlich*/versehentlich* bestell*, -anders überlegt, -falsch bestellt',
  },
});
