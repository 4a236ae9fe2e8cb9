export * from './guessLanguage';
export * from './joinInAnyOrder';
export * from './phraseMatcher';
export type { Sentence } from './parseSentences';
