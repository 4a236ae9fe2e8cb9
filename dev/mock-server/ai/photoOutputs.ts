import { productFactsSchema } from '@shelfgrade/core/photos';
import { replyLanguageSchema, type ReplyLanguage } from '@shelfgrade/core/replies';
import { z } from 'zod';
import type { AiOutputs } from './aiOutputs';

interface BottleText {
  name: string;
  /** Each is "Header: description". */
  bullets: string[];
  searchTerms: string;
}

/** The stand-in takes every photo for the sample bottle. */
const BOTTLE_TEXTS: Record<ReplyLanguage, BottleText> = {
  en: {
    name: 'Water Bottle with Screw Cap, Blue',
    bullets: [
      'Slim shape: the straight body slides into the side pocket of a rucksack, a gym bag or a briefcase',
      'Simple screw cap: the dark cap twists off in one movement, for a quick drink between meetings or sets',
      'Easy to refill: top it up at the tap at home, in the office or at the gym and keep it with you all day',
      'Stands upright: the flat base sits neatly on a desk, a bedside table or the floor beside your mat',
      'Plain blue finish: the smooth surface has no print, so it suits school, work and weekends alike',
    ],
    searchTerms:
      'drinking flask drinks canteen sports gym hiking office school travel cycling commute',
  },
  de: {
    name: 'Trinkflasche mit Schraubdeckel, Blau',
    bullets: [
      'Schlanke Form: Der gerade Körper passt in die Seitentasche von Rucksack, Sporttasche oder Aktentasche',
      'Einfacher Schraubdeckel: Der dunkle Deckel lässt sich mit einem Dreh öffnen, für den Schluck zwischendurch',
      'Leicht nachzufüllen: Füllen Sie die Flasche zu Hause, im Büro oder beim Sport einfach am Hahn auf',
      'Steht aufrecht: Der flache Boden findet auf Schreibtisch, Nachttisch oder neben der Matte Platz',
      'Schlichtes Blau: Die glatte Oberfläche ohne Aufdruck passt zu Schule, Arbeit und Wochenende',
    ],
    searchTerms:
      'wasserflasche sportflasche getränkeflasche fitness wandern büro schule reise fahrrad uni',
  },
  fr: {
    name: 'Gourde avec bouchon à vis, bleue',
    bullets: [
      'Forme élancée : le corps droit se glisse dans la poche latérale d’un sac à dos ou d’un sac de sport',
      'Bouchon à vis : le bouchon foncé s’ouvre d’un seul geste, pour boire entre deux réunions',
      'Facile à remplir : faites le plein au robinet à la maison, au bureau ou à la salle de sport',
      'Tient debout : le fond plat se pose sur un bureau, une table de nuit ou à côté de votre tapis',
      'Bleu uni : la surface lisse et sans motif convient à l’école, au travail et aux loisirs',
    ],
    searchTerms: 'bouteille eau bidon sport randonnée bureau école voyage vélo fitness',
  },
  it: {
    name: 'Borraccia con tappo a vite, blu',
    bullets: [
      'Forma sottile: entra nella tasca dello zaino',
      'Tappo a vite: si apre con un gesto',
      'Facile da riempire: basta un rubinetto',
      'Base piatta: sta in piedi sulla scrivania',
      'Tinta unita: superficie liscia senza stampe',
    ],
    searchTerms: 'bottiglia acqua sport palestra ufficio scuola viaggio',
  },
  es: {
    name: 'Botella de agua con tapón de rosca, azul',
    bullets: [
      'Forma estrecha: cabe en el bolsillo de la mochila',
      'Tapón de rosca: se abre con un giro',
      'Fácil de rellenar: basta con un grifo',
      'Base plana: se mantiene de pie en la mesa',
      'Color liso: superficie sin estampados',
    ],
    searchTerms: 'cantimplora bidón deporte gimnasio oficina colegio viaje',
  },
  nl: {
    name: 'Drinkfles met schroefdop, blauw',
    bullets: [
      'Slanke vorm: past in het zijvak van een rugzak',
      'Schroefdop: gaat met een draai open',
      'Makkelijk bijvullen: een kraan is genoeg',
      'Vlakke bodem: staat rechtop op het bureau',
      'Effen kleur: glad oppervlak zonder opdruk',
    ],
    searchTerms: 'waterfles bidon sport fitness kantoor school reizen',
  },
  sv: {
    name: 'Vattenflaska med skruvkork, blå',
    bullets: [
      'Smal form: får plats i ryggsäckens sidoficka',
      'Skruvkork: öppnas med en vridning',
      'Lätt att fylla på: en kran räcker',
      'Plan botten: står upprätt på skrivbordet',
      'Enfärgad: slät yta utan tryck',
    ],
    searchTerms: 'dricksflaska sportflaska träning kontor skola resa',
  },
  pl: {
    name: 'Butelka na wodę z zakrętką, niebieska',
    bullets: [
      'Smukły kształt: mieści się w kieszeni plecaka',
      'Zakrętka: otwiera się jednym ruchem',
      'Łatwe napełnianie: wystarczy kran',
      'Płaskie dno: stoi prosto na biurku',
      'Jednolity kolor: gładka powierzchnia bez nadruku',
    ],
    searchTerms: 'bidon sport siłownia biuro szkoła podróż',
  },
};

const requestDataSchema = z.object({ languageTag: z.string(), facts: productFactsSchema });

export const photoOutputs: AiOutputs = {
  photo_listing: (data) => {
    const { languageTag, facts } = requestDataSchema.parse(data);
    const { name, bullets, searchTerms } =
      BOTTLE_TEXTS[replyLanguageSchema.parse(languageTag.slice(0, 2))];
    const headers = bullets.map((bullet) => bullet.replace(/ ?:.*/, ''));
    const sentences = bullets.map(
      (bullet) => `${bullet.replace(/.*: (.)/, (_, initial: string) => initial.toUpperCase())}.`,
    );
    return {
      product: {
        labelText: '',
        text: {
          title: [`${facts.brand ?? ''} ${name}`.trim(), facts.size].filter(Boolean).join(', '),
          highlights: [facts.material, ...headers.slice(0, 4)].filter(Boolean).join(', '),
          bullets,
          description: sentences.join(' '),
          searchTerms,
        },
        benefits: headers.slice(0, 3),
        missingFacts: ['brand', 'material', 'size', ...(facts.details ? [] : ['care'])],
      },
    };
  },
};
