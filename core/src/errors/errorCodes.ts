import { ALERT_ERROR_CODES } from '../alerts/errorCodes';
import { ASSISTANT_ERROR_CODES } from '../assistant/errorCodes';
import { CHECK_ERROR_CODES } from '../checks/errorCodes';
import { MARKET_ERROR_CODES } from '../market/errorCodes';
import { PHOTO_ERROR_CODES } from '../photos/errorCodes';
import { REPLY_ERROR_CODES } from '../replies/errorCodes';
import { REVIEW_ERROR_CODES } from '../reviews/errorCodes';
import { SELLER_ERROR_CODES } from '../seller/errorCodes';
import { TEXT_TOOL_ERROR_CODES } from '../text-tools/errorCodes';

/** Failed jobs store these codes, so a released code keeps its name. */
export const ERROR_CODES = [
  'unexpected',
  'offline',
  'serverUnreachable',
  'signedOut',
  'notFound',
  'invalidInput',
  'textTooLong',
  'inputTooLarge',
  'jobTimedOut',
  'tooManyRunningJobs',
  'dailyJobLimitReached',
  'aiUnavailable',
  'aiQuotaExceeded',
  'aiOutputRejected',
  'amazonUnavailable',
  'productNotFound',
  'sellerLinkRequired',
  'sellerLinkExpired',
  'wrongCredentials',
  'emailInUse',
  'weakPassword',
  'tooManyAttempts',
  'recentSignInRequired',
  ...ALERT_ERROR_CODES,
  ...ASSISTANT_ERROR_CODES,
  ...CHECK_ERROR_CODES,
  ...MARKET_ERROR_CODES,
  ...PHOTO_ERROR_CODES,
  ...REPLY_ERROR_CODES,
  ...REVIEW_ERROR_CODES,
  ...SELLER_ERROR_CODES,
  ...TEXT_TOOL_ERROR_CODES,
] as const;
