export * from './guessLanguage';
export * from './phraseMatcher';
export type { Sentence } from './parseSentences';
