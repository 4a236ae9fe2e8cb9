import { i18next } from '.';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell out its count. */
function getParameterNamesByKey(resource) {
  const getNames = (text) =>
    [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
  return Object.fromEntries(listEntries(resource).map(([key, text]) => [key, getNames(text)]));
}

describe.each([
  ['de', de],
  ['fr', fr],
])('%s', (_language, resource) => {
  it('has the keys and parameters of English', () => {
    expect(getParameterNamesByKey(resource)).toEqual(getParameterNamesByKey(en));
  });

  it('leaves no sentence in English', () => {
    const englishTexts = new Set(listEntries(en).map(([, text]) => text));
    const isSentence = (text) => /( [a-z]+){3}/.test(text);

    expect(
      listEntries(resource).filter(([, text]) => isSentence(text) && englishTexts.has(text)),
    ).toEqual([]);
  });
});

it('uses the French singular for a count of 0', () => {
  expect(i18next.t('common.age.days', { lng: 'fr', count: 0 })).toBe('il y a 0 jour');
});
