import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readJsonLines } from '../../../tests/evaluation/readJsonLines';
import { findReplyViolations, removeViolation } from '.';

const replies = readJsonLines('core/src/replies/fixtures', 'replies.jsonl');

it('agrees with every model-labelled reply', () => {
  expect(
    replies.filter(
      ({ text, language, isViolation }) =>
        findReplyViolations(text, language).length > 0 !== isViolation,
    ),
  ).toEqual([]);
});

it.each([
  ['positiveReviewRequest', 'Sorry. Please give us five stars! Bye.', 'Please give us five stars!'],
  ['reviewChangeRequest', 'Sorry. Could you remove your review?', 'Could you remove your review?'],
  ['reviewChangeRequest', 'We read your review. Could you remove it?', 'Could you remove it?'],
  ['reviewChangeRequest', 'Please think about your rating.', 'Please think about your rating.'],
  ['positiveReviewRequest', 'Pleased? Tell other buyers.', 'Tell other buyers.'],
  ['marketing', 'We are on YouTube.', 'We are on YouTube.'],
  ['incentive', 'Leave a review and get a gift.', 'Leave a review and get a gift.'],
  ['marketing', 'Visit our store.', 'Visit our store.'],
  ['link', 'See https://example.com/help.', 'https://example.com/help'],
  ['link', 'See amazon.co.uk/dp/B0ABCDE123', 'amazon.co.uk/dp/B0ABCDE123'],
  ['contactDetails', 'Ask care@example.com.', 'care@example.com'],
  ['contactDetails', 'Dial +44 20 7946 0958 today.', '+44 20 7946 0958'],
  ['rightsDenial', 'We do not accept returns.', 'We do not accept returns.'],
])('finds %s in "%s"', (ruleId, text, expectedQuote) => {
  const violations = findReplyViolations(text, 'en');

  expect(
    violations.map((violation) => [
      violation.ruleId,
      text.slice(violation.startIndex, violation.endIndex),
    ]),
  ).toEqual([[ruleId, expectedQuote]]);
});

it.each([
  'We will review your case.',
  'Your review mentioned a crack, so we are sending a free lid.',
  'Your voucher was deducted.',
  'The projector plays YouTube.',
  'Order 026-1234567-7654321 left on 04.01.2027 10:30.',
  'Start at https://www.amazon.co.uk/returns or ask Amazon.co.uk.',
])('permits "%s"', (text) => {
  expect(findReplyViolations(text, 'en')).toEqual([]);
});

it.each([
  ['Sorry. Rate us 5 stars. Bye.', 'Sorry. Bye.'],
  ['Sorry. Rate us 5 stars.\n\nBye', 'Sorry.\n\nBye'],
  ['Hello,\n\nAsk care@example.com for help.\n\nBye', 'Hello,\n\nBye'],
])('removes the violating sentence of %j', (text, expectedText) => {
  expect(removeViolation(text, findReplyViolations(text, 'en')[0])).toBe(expectedText);
});

it('shortens the text with every removal', () => {
  const parts = fc.array(
    fc.oneof(fc.constantFrom(...replies.map((reply) => reply.text)), fc.string()),
  );
  fc.assert(
    fc.property(parts, fc.constantFrom('', ' ', '\n'), (texts, separator) => {
      const text = texts.join(separator);
      for (const violation of findReplyViolations(text, 'en')) {
        expect(removeViolation(text, violation).length).toBeLessThan(text.length);
      }
    }),
    { seed: 1 },
  );
});
