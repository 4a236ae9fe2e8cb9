const NUMBER_WORDS = [
  'two three four five six seven eight nine ten eleven twelve',
  'zwei drei vier fünf sechs sieben acht neun zehn elf zwölf',
  'deux trois quatre cinq six sept huit neuf dix onze douze',
];

/** The numbers 2 to 12 by their English, German and French names. */
export const NUMERALS: ReadonlyMap<string, number> = new Map(
  NUMBER_WORDS.flatMap((words) => words.split(' ').map((word, index) => [word, index + 2])),
);
