import { CLAIM_TYPES, findClaims } from '@shelfgrade/core/claims';
import { readJsonLines } from './readJsonLines';
import { toMarketplace } from './readListings';

const TARGET_F1 = 0.9;

/** Scores each (row, claim type) pair, as the labels name types and not ranges. */
function getScores(rows, claimTypes = CLAIM_TYPES) {
  const pairs = rows.flatMap((row) =>
    claimTypes.map((type) => ({
      isExpected: row.claimTypes.includes(type),
      isFound: row.foundTypes.includes(type),
    })),
  );
  const correctCount = pairs.filter((pair) => pair.isExpected && pair.isFound).length;
  const foundCount = pairs.filter((pair) => pair.isFound).length;
  const expectedCount = pairs.filter((pair) => pair.isExpected).length;
  const f1 = (2 * correctCount) / (foundCount + expectedCount);
  return {
    f1,
    result: `${f1.toFixed(3)} (${correctCount} correct of ${foundCount} found and ${expectedCount} labelled)`,
  };
}

export default function evaluateClaims(dataDirectory) {
  const rows = readJsonLines(dataDirectory, 'claims.jsonl').map((row) => ({
    ...row,
    foundTypes: findClaims(row.text, {
      language: row.language,
      marketplace: toMarketplace(row.marketplace),
    }).map((claim) => claim.claimType),
  }));
  const { f1, result } = getScores(rows);
  return [
    {
      measure: `F1 over ${rows.length} model-labelled texts`,
      result,
      target: `at least ${TARGET_F1}`,
      isMet: f1 >= TARGET_F1,
    },
    ...['en', 'de', 'fr'].map((language) => ({
      measure: `F1, ${language}`,
      ...getScores(rows.filter((row) => row.language === language)),
    })),
    ...CLAIM_TYPES.map((type) => ({ measure: `F1, ${type}`, ...getScores(rows, [type]) })).filter(
      (row) => !Number.isNaN(row.f1),
    ),
  ];
}
