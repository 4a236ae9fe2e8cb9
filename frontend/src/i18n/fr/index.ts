import { academy } from './academy';
import { alerts } from './alerts';
import { assistant } from './assistant';
import { audit } from './audit';
import { auth } from './auth';
import { calculators } from './calculators';
import { checks } from './checks';
import { common } from './common';
import { market } from './market';
import { notifications } from './notifications';
import { photos } from './photos';
import { replies } from './replies';
import { reviews } from './reviews';
import { seller } from './seller';
import { settings } from './settings';
import { textTools } from './textTools';
import { tools } from './tools';

export const fr = {
  academy,
  alerts,
  assistant,
  audit,
  auth,
  calculators,
  checks,
  common,
  market,
  notifications,
  photos,
  replies,
  reviews,
  seller,
  settings,
  textTools,
  tools,
  errors: {
    ...common.errors,
    ...alerts.errors,
    ...assistant.errors,
    ...checks.errors,
    ...market.errors,
    ...photos.errors,
    ...replies.errors,
    ...reviews.errors,
    ...seller.errors,
    ...textTools.errors,
  },
};
