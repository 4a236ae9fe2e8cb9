import { en, fr } from './frontendModules';

/** Returns each text of `resource`, split at its parameters. */
function listFragments(resource) {
  return Object.values(resource).flatMap((value) =>
    typeof value === 'string'
      ? value.split(/{{.*?}}/).map((fragment) => fragment.trim())
      : listFragments(value),
  );
}

const frenchText = listFragments(fr).join('\n');
const englishFragments = listFragments(en).filter(
  (fragment) => /[a-z]{3}/.test(fragment) && !frenchText.includes(fragment),
);
const englishPhrases = englishFragments.filter((fragment) => /[a-z] [a-z]+ [a-z]/.test(fragment));

/** Returns the texts and control labels of the current screen that come from the English translation. */
export async function findEnglishTexts(page) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('#root *:not([aria-hidden="true"] *)')].flatMap((element) => [
      element.childElementCount === 0 ? element.textContent : '',
      element.getAttribute('aria-label') ?? '',
      element.getAttribute('placeholder') ?? '',
    ]),
  );
  return [...new Set(texts)].filter(
    (text) =>
      englishFragments.includes(text) || englishPhrases.some((phrase) => text.includes(phrase)),
  );
}
