import { ALERT_TYPES, type NotificationType } from '@shelfgrade/core/account';
import {
  getPrimaryCondition,
  getProductName,
  listAlertMarketplaces,
  listSalesAtStake,
  type Alert,
  type JobAlert,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import type { Language } from '@shelfgrade/core/marketplaces';
import { JOB_KIND_NAMES, type PushTarget } from '@shelfgrade/core/notifications';
import type { NotificationSubject } from './leaseNotifications';
import type { WatchEvent } from './outbox';
import { PUSH_TEXTS } from './pushTexts';

export interface PushContent {
  title: string;
  body: string;
  data: PushTarget;
  /** The app creates one Android channel per notification type. */
  channelId?: NotificationType;
  /** Android replaces a shown notification that has the same tag, so a repeated delivery shows once. */
  tag?: string;
}

export function composePush(subject: NotificationSubject, language: Language): PushContent {
  switch (subject.type) {
    case 'watchStatus':
      return composeWatchEventPush(subject.event, language);
    case 'jobDone':
      return composeJobPush(subject, language);
    default:
      return composeWatchAlertPush(subject, language);
  }
}

export function composeSummaryPush(alerts: Alert[], language: Language): PushContent {
  const texts = PUSH_TEXTS[language];
  const typeCounts = ALERT_TYPES.map((type) => ({
    type,
    count: alerts.filter((alert) => alert.type === type).length,
  })).filter(({ count }) => count > 0);
  return {
    title: texts.formatSummaryTitle(alerts.length),
    body: typeCounts.map(({ type, count }) => `${texts.alertTitles[type]} (${count})`).join(' · '),
    data: { screen: 'home' },
    channelId: typeCounts[0]?.type,
  };
}

function composeWatchAlertPush(alert: WatchAlert, language: Language): PushContent {
  const texts = PUSH_TEXTS[language];
  const productName = getProductName(getPrimaryCondition(alert));
  const sales = listSalesAtStake(alert)
    .filter(({ amount }) => amount >= 1)
    .map(({ amount, currency }) =>
      amount.toLocaleString(language, { style: 'currency', currency, maximumFractionDigits: 0 }),
    )
    .join(' + ');
  const productText = sales ? texts.formatSalesAtStake(productName, sales) : productName;
  return {
    title: `${texts.alertTitles[alert.type]} · ${listAlertMarketplaces(alert).join(', ')}`,
    body: alert.term ? texts.formatRankDrop(productName, alert.term) : productText,
    data: { screen: 'alert', alertId: alert.id },
    channelId: alert.type,
    tag: alert.id,
  };
}

function composeJobPush({ id, job }: JobAlert, language: Language): PushContent {
  const texts = PUSH_TEXTS[language];
  const isDone = job.status === 'done';
  return {
    title: isDone ? texts.jobDoneTitle : texts.jobFailedTitle,
    body: [JOB_KIND_NAMES[language][job.kind], job.subject].filter(Boolean).join(' · '),
    data: { screen: 'job', jobId: job.id, jobKind: job.kind },
    channelId: 'jobDone',
    tag: id,
  };
}

function composeWatchEventPush(event: WatchEvent, language: Language): PushContent {
  const texts = PUSH_TEXTS[language];
  const text =
    event.kind === 'started'
      ? texts.formatWatchStarted(event.offerCount, event.alertCount)
      : texts[event.kind];
  return { ...text, data: { screen: 'home' }, channelId: 'watchStatus', tag: 'watchStatus' };
}
