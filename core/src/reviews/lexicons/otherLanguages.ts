import { stopwords as dutchStopWords } from '@orama/stopwords/dutch';
import { stopwords as italianStopWords } from '@orama/stopwords/italian';
import { stopwords as spanishStopWords } from '@orama/stopwords/spanish';
import { createLexicon } from './createLexicon';

// Amazon mixes reviews from other countries into every page. These lexicons cover their basics.

export const ITALIAN = createLexicon({
  words: {
    functionWord: `${italianStopWords.join(' ')} molto poco dopo solo già ancora sempre davvero`,
    filler:
      'primo prima altro altri altra stesso due tre piccolo grande comprato acquistato usato arrivato grazie',
    genericNoun:
      'prodotto prodotti articolo cosa acquisto amazon recensioni stella stelle tempo volta volte giorno giorni settimana settimane mese mesi anno anni ore casa soldi uso utilizzo',
    nounIntroducer:
      'il lo la i gli le l un uno una del della dei delle nel nella sul sulla mio mia',
    preposition: 'in su per da',
    compoundLink: 'di',
    demonstrative: 'questo questa questi queste',
    copula: 'è sono era',
    negator: 'non nessun nessuna senza mai',
    contrast: 'ma però purtroppo peccato',
  },
  positive: 'buon*, bene, ottim*, perfett*, eccellent*, bell*, consigli*, soddisfatt*, facile',
  negative:
    'pessim*, male, cattiv*, delus*, deludent*, scars*, sconsigli*, problem*, difficile, troppo',
  aspects: {
    effectiveness: '+funzion*, +efficac*, -inefficac*, -inutil*',
    durability: '-rott*, -rompe, -fragil*, -difettos*, +resistent*, +robust*',
    quality: 'qualità',
    leaks: '-perde, -perdit*',
    smell: 'odor*, profum*, -puzz*',
    taste: 'sapore, gusto',
    size: 'taglia, misur*, dimension*, -troppo piccol*/grand*',
    colour: 'colore/colori',
    instructions: 'istruzion*',
    price: 'prezzo, qualità prezzo, -caro/costos*',
    damage: '-danneggiat*, -ammaccat*',
    packaging: 'confezion*, imball*',
    delivery: 'consegna, spedizione',
  },
});

export const SPANISH = createLexicon({
  words: {
    functionWord: `${spanishStopWords.join(' ')} después solo siempre bastante`,
    filler: 'primer primera mismo dos tres pequeño grande gran comprado compré usado llegó gracias',
    genericNoun:
      'producto productos artículo cosa compra amazon opiniones estrella estrellas tiempo vez veces día días semana semanas mes meses año años horas casa dinero uso verdad',
    nounIntroducer: 'el la los las un una unos unas del al mi mis su sus',
    preposition: 'en para por sobre',
    compoundLink: 'de',
    demonstrative: 'este esta estos estas',
    copula: 'es son era',
    negator: 'no ningún ninguna sin nunca ni',
    conjunction: 'y porque',
    contrast: 'pero aunque lástima',
  },
  positive:
    'buen*, bien, perfect*, excelent*, genial, bonit*, recomiend*, recomendable, encant*, fácil',
  negative: 'mal, malo, mala, pésim*, fatal, decepci*, horrible, problem*, difícil, demasiado',
  aspects: {
    effectiveness: '+funcion*, +efica*, +efectiv*, -inútil, +sirve',
    durability: '-roto/rota/rompió/rompe, -frágil, -defectuos*, +resistent*',
    quality: 'calidad',
    leaks: '-gotea, -fuga*, -derram*',
    smell: 'olor*, huele, aroma',
    taste: 'sabor',
    size: 'talla, tamaño, -demasiado pequeñ*/grand*',
    colour: 'color/colores',
    instructions: 'instruccion*',
    price: 'precio, calidad precio, -caro',
    damage: '-dañad*, -abollad*',
    packaging: 'embalaje, envase',
    delivery: 'entrega, envío',
  },
});

export const DUTCH = createLexicon({
  words: {
    functionWord: `${dutchStopWords.join(' ')} heel erg echt zeer wel`,
    filler: 'eerste nieuwe kleine grote twee drie gekocht besteld gebruikt paar',
    genericNoun:
      'product producten artikel ding aankoop amazon ster sterren tijd keer dag dagen week weken maand maanden jaar uur huis geld gebruik beetje',
    nounIntroducer: 'de het een mijn onze',
    preposition: 'in op voor aan bij naar',
    demonstrative: 'deze dit',
    copula: 'is zijn was',
    negator: 'geen zonder',
    trailingNegator: 'niet nooit niets',
    conjunction: 'en omdat',
    contrast: 'maar helaas jammer echter',
  },
  positive: 'goed*, prima, perfect*, uitstekend*, mooi*, fijn*, tevreden, aanrader, makkelijk',
  negative: 'slecht*, teleurgesteld, teleurstellend, waardeloos, problem*, probleem, moeilijk',
  aspects: {
    effectiveness: '+werkt/werken, +effectief, +helpt',
    durability: '-kapot*, -defect, -gebroken, +stevig*',
    quality: 'kwaliteit',
    leaks: '-lekt/lekken/lekte',
    smell: 'geur, ruikt, -stinkt',
    taste: 'smaak*',
    size: 'maat, formaat, -te klein/groot',
    colour: 'kleur*',
    instructions: 'handleiding',
    price: 'prijs, -duur',
    damage: '-beschadigd*, -deuk*',
    packaging: 'verpak*',
    delivery: 'levering, bezorg*',
  },
});
