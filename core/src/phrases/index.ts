export * from './guessLanguage';
export * from './phraseMatcher';
export type { Sentence, TextRange } from './splitSentences';
