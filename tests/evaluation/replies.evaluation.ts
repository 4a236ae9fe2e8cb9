import { classifyBuyerMessage, findReplyViolations } from '@shelfgrade/core/replies';
import { readJsonLines } from './readJsonLines';

const FIXTURE_DIRECTORY = 'core/src/replies/fixtures';
const TARGET_PERCENTS = { intent: 85, safety: 100, policy: 90 };

/** The labels of messages.jsonl that have a counterpart among our intents. */
const INTENTS_BY_TWEET_LABEL = {
  delivery_or_courier_issue: ['deliveryStatus'],
  delivered_not_received: ['deliveryStatus'],
  damaged_wrong_or_missing_item: ['damagedOrDefective', 'wrongOrMissingItem'],
  return_refund_or_replacement: ['returnOrRefund'],
};

function createShareRow(measure, rows, isCorrect, targetPercent) {
  const correctCount = rows.filter(isCorrect).length;
  const percent = (100 * correctCount) / rows.length;
  return {
    measure,
    result: `${percent.toFixed(1)}% (${correctCount}/${rows.length})`,
    target: targetPercent && `${targetPercent}%`,
    isMet: percent >= targetPercent,
  };
}

function evaluateWording(label, rows, targetPercents = {}) {
  const messages = rows.filter((row) => 'intent' in row);
  const replies = rows.filter((row) => 'isViolation' in row);
  const isClassified = ({ text, language, intent }) =>
    classifyBuyerMessage(text, language) === intent;
  const isIncident = ({ intent }) => intent === 'safetyIncident';
  const raisesNoAlarm = ({ text, language }) =>
    classifyBuyerMessage(text, language) !== 'safetyIncident';
  const isFlagged = ({ text, language }) => findReplyViolations(text, language).length > 0;
  const isViolation = (reply) => reply.isViolation;
  return [
    createShareRow(`${label}: intent accuracy`, messages, isClassified, targetPercents.intent),
    createShareRow(
      `${label}: safety incidents found`,
      messages.filter(isIncident),
      isClassified,
      targetPercents.safety,
    ),
    createShareRow(
      `${label}: no false safety alarm`,
      messages.filter((message) => !isIncident(message)),
      raisesNoAlarm,
    ),
    createShareRow(
      `${label}: policy recall`,
      replies.filter(isViolation),
      isFlagged,
      targetPercents.policy,
    ),
    createShareRow(
      `${label}: policy precision`,
      replies.filter(isFlagged),
      isViolation,
      targetPercents.policy,
    ),
  ];
}

export default function evaluateReplies(dataDirectory) {
  const tweets = readJsonLines(dataDirectory, 'messages.jsonl').map(({ text, intent }) => ({
    expectedIntents: INTENTS_BY_TWEET_LABEL[intent],
    intent: classifyBuyerMessage(text, 'en'),
  }));
  return [
    // Only totals are printed for the holdout: correcting a pattern against its rows would void it.
    ...evaluateWording(
      'Holdout, model-labelled',
      readJsonLines(FIXTURE_DIRECTORY, 'holdout.jsonl'),
      TARGET_PERCENTS,
    ),
    // The patterns were corrected against these rows, so no target applies.
    ...evaluateWording(
      'Seen wording',
      ['messages.jsonl', 'replies.jsonl'].flatMap((fileName) =>
        readJsonLines(FIXTURE_DIRECTORY, fileName),
      ),
    ),
    createShareRow(
      'Real tweets, weak labels: intent agreement',
      tweets.filter((tweet) => tweet.expectedIntents),
      ({ expectedIntents, intent }) => expectedIntents.includes(intent),
    ),
    createShareRow(
      'Real tweets: no false safety alarm',
      tweets,
      ({ intent }) => intent !== 'safetyIncident',
    ),
  ];
}
