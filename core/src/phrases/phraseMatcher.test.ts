import { describe, expect, it } from 'vitest';
import { definePhraseMatchers, guessLanguage } from '.';

function findMatches(pattern, text, language = 'en') {
  const patterns = { phrase: [pattern] };
  const matcher = definePhraseMatchers({ en: patterns, de: patterns, fr: patterns })(language);
  return matcher
    .parseSentences(text)
    .flatMap((sentence) => matcher.findPhrases(sentence, 'phrase'))
    .map(({ startIndex, endIndex, isNegated }) => ({
      text: text.slice(startIndex, endIndex),
      isNegated,
    }));
}

describe('findPhrases', () => {
  it.each([
    ['a stem', 'refund*', 'Not yet REFUNDED!', 'en', 'REFUNDED'],
    ['a gap', 'lid ~2 leaks', '😀 The lid, sadly, leaks', 'en', 'lid, sadly, leaks'],
    ['a contraction', 'not arrived', 'It hasn’t arrived', 'en', 'hasn’t arrived'],
    ['a spelled-out umlaut', 'beschädigt', 'leider beschaedigt', 'de', 'beschaedigt'],
    ['decomposed accents', 'abîmé', 'tre\u0300s abi\u0302me\u0301', 'fr', 'abi\u0302me\u0301'],
    ['swapped letters', 'scratches', 'deep scrathces', 'en', 'scrathces'],
    ['a missing apostrophe', 'annul*', 'merci danuler', 'fr', 'danuler'],
    ['a hard-wrapped line', 'caught fire', 'It caught\nfire', 'en', 'caught\nfire'],
  ])('matches %s', (_, pattern, text, language, expectedText) => {
    expect(findMatches(pattern, text, language)).toMatchObject([{ text: expectedText }]);
  });

  it.each([
    ['across sentences', 'lid ~2 leaks', 'Nice lid. It leaks.', 'en'],
    ['inside a word', 'rash', 'It crashes', 'en'],
    ['a correct word that resembles a typing error', 'falsche', 'Die Flasche', 'de'],
  ])('does not match %s', (_, pattern, text, language) => {
    expect(findMatches(pattern, text, language)).toEqual([]);
  });

  it.each([
    ['broken', 'It is not actually broken', 'en', [true]],
    ['broken', 'Not happy, broken on arrival', 'en', [false]],
    ['rash|itching', 'No rash, itching or anything', 'en', [true, true]],
    ['brennt', 'Es brennt überhaupt nicht', 'de', [true]],
    ['fumer', 'Il n’arrête pas de fumer', 'fr', [false]],
  ])('reads the negation of "%s" in "%s"', (pattern, text, language, expectedFlags) => {
    expect(findMatches(pattern, text, language).map((match) => match.isNegated)).toEqual(
      expectedFlags,
    );
  });
});

it.each([
  ['Where is my parcel?', 'en'],
  ['Rechnung bitte', 'de'],
  ['Toujours pas recu mon colis', 'fr'],
  ['Il pacco non è ancora arrivato', 'it'],
  ['Mi pedido no ha llegado', 'es'],
  ['Ik heb mijn pakket niet ontvangen', 'nl'],
  ['Jag har inte fått paketet', 'sv'],
  ['Gdzie jest moja paczka?', 'pl'],
  ['???', 'de'],
])('guesses the language of "%s" as %s', (text, expectedLanguage) => {
  expect(guessLanguage(text, ['de', 'en', 'fr', 'it', 'es', 'nl', 'sv', 'pl'])).toBe(
    expectedLanguage,
  );
});
