import { classifyBuyerMessage, findReplyViolations } from '@shelfgrade/core/replies';
import { readJsonLines } from './readJsonLines';

const FIXTURE_DIRECTORY = 'core/src/replies/fixtures';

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
  return { measure, result: `${percent.toFixed(1)}% (${correctCount}/${rows.length})`, target: targetPercent && `${targetPercent}%`, isMet: percent >= targetPercent };
}

/** The patterns were corrected against the fixtures, so these figures overstate unseen wording. */
function evaluateFixtures() {
  const messages = readJsonLines(FIXTURE_DIRECTORY, 'messages.jsonl');
  const replies = readJsonLines(FIXTURE_DIRECTORY, 'replies.jsonl');
  const isClassified = ({ text, language, intent }) => classifyBuyerMessage(text, language) === intent;
  const isFlagged = ({ text, language }) => findReplyViolations(text, language).length > 0;
  const isViolation = (reply) => reply.isViolation;
  return [
    createShareRow('Seen wording: intent accuracy', messages, isClassified, 85),
    createShareRow('Seen wording: safety incidents found', messages.filter(({ intent }) => intent === 'safetyIncident'), isClassified, 100),
    createShareRow('Seen wording: policy recall', replies.filter(isViolation), isFlagged, 90),
    createShareRow('Seen wording: policy precision', replies.filter(isFlagged), isViolation, 90),
  ];
}

export default function evaluateReplies(dataDirectory) {
  const tweets = readJsonLines(dataDirectory, 'messages.jsonl').map(({ text, intent }) => ({ expectedIntents: INTENTS_BY_TWEET_LABEL[intent], intent: classifyBuyerMessage(text, 'en') }));
  return [
...evaluateFixtures(),
    createShareRow('Real tweets, weak labels: intent agreement', tweets.filter((tweet) => tweet.expectedIntents), ({ expectedIntents, intent }) => expectedIntents.includes(intent)),
    createShareRow('Real tweets: no false safety alarm', tweets, ({ intent }) => intent !== 'safetyIncident'),
  ];
}
