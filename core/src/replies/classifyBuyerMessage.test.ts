import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readJsonLines } from '../../../tests/evaluation/readJsonLines';
import { BUYER_INTENTS, classifyBuyerMessage } from '.';

const messages = readJsonLines('core/src/replies/fixtures', 'messages.jsonl');
const isMisclassified = ({ text, language, intent }) =>
  classifyBuyerMessage(text, language) !== intent;

it('finds every model-labelled safety incident but one that is told only as a simile', () => {
  const incidents = messages.filter(({ intent }) => intent === 'safetyIncident');

  expect(incidents.filter(isMisclassified).map(({ text }) => text)).toEqual([
    'Wo die Schminke war, sieht mein Sohn aus wie ein Streuselkuchen.',
  ]);
});

it('classifies at least 95% of the model-labelled messages correctly', () => {
  expect(messages.filter(isMisclassified).length / messages.length).toBeLessThanOrEqual(0.05);
});

it.each([
  ['the cause over the remedy', 'It arrived broken, I want a refund.', 'damagedOrDefective'],
  ['safety over the remedy', 'Refund please, it burnt my hand.', 'safetyIncident'],
  ['a cancellation over the delay', 'It has not shipped yet, so please cancel.', 'cancellation'],
  [
    'the request over what is declined',
    "I don't want to cancel, where is my parcel?",
    'deliveryStatus',
  ],
  [
    'the subject of a failing link over a fault',
    'The link for the returns label is broken.',
    'returnOrRefund',
  ],
  ['a question over a hypothetical fault', 'Do they leak on their side?', 'productQuestion'],
  ['one term over the question form', 'Can it be redirected?', 'deliveryStatus'],
  ['a fault for a description in unknown words', 'The dial sits at zero.', 'damagedOrDefective'],
  ['other for thanks for a remedy', 'Thank you for the quick refund.', 'other'],
  [
    'a return over a mere mention of skin',
    'It feels greasy on my skin, refund please.',
    'returnOrRefund',
  ],
  ['other for an empty message', '', 'other'],
])('chooses %s', (_, text, expectedIntent) => {
  expect(classifyBuyerMessage(text, 'en')).toBe(expectedIntent);
});

it('returns an intent for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('en', 'de', 'fr'),
      (text, language) => {
        expect(BUYER_INTENTS).toContain(classifyBuyerMessage(text, language));
      },
    ),
    { seed: 1 },
  );
});
