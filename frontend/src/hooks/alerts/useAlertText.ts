import {
  getPrimaryCondition,
  getProductName,
  isAlertResolved,
  listSalesAtStake,
  type Alert,
  type Condition,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import { MARKETPLACE_DETAILS, type Currency } from '@shelfgrade/core/marketplaces';
import { getIssueTopic } from '@shelfgrade/core/seller';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

/** Below this, whole currency units would misstate a daily mean. */
const MIN_ROUNDED_AMOUNT = 10;

interface AlertText {
  getTitle: (alert: Alert) => string;
  /** The product's name, or what a job was about. */
  getSubject: (alert: Alert) => string;
  /** The cause, or how the alert ended, in a sentence. */
  getSummary: (alert: Alert) => string;
  getCause: (condition: Condition, term: string | undefined) => string;
  /** "€140 + £52", or an empty string when the product has no known sales. */
  formatSalesAtStake: (alert: WatchAlert) => string;
  formatDailyRevenue: (amount: number, currency: Currency) => string;
}

export function useAlertText(): AlertText {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  const formatDailyRevenue: AlertText['formatDailyRevenue'] = (amount, currency) =>
    formatMoney(amount, currency, amount < MIN_ROUNDED_AMOUNT ? 2 : 0);

  const getCause: AlertText['getCause'] = ({ evidence, marketplace }, term) => {
    switch (evidence.type) {
      case 'suppressed':
        return evidence.issues.map(({ message }) => message).join('\n');
      case 'outOfStock':
        return evidence.inboundUnitCount > 0
          ? t('alerts.causes.inbound', { count: evidence.inboundUnitCount })
          : t('alerts.causes.noStock');
      case 'rankDrop':
        return t('alerts.causes.rankDrop', {
          term,
          position: evidence.lastPosition,
          pageSize: SEARCH_PAGE_SIZE,
        });
      case 'buyBoxLost': {
        const { hasWinner, ownPrice, winnerPrice } = evidence;
        const { currency } = MARKETPLACE_DETAILS[marketplace];
        if (ownPrice === undefined || winnerPrice === undefined) {
          return t(hasWinner ? 'alerts.causes.otherWinner' : 'alerts.causes.noWinner');
        }
        return t(winnerPrice < ownPrice ? 'alerts.causes.lowerPrice' : 'alerts.causes.notCheaper', {
          difference: formatMoney(ownPrice - winnerPrice, currency),
          ownPrice: formatMoney(ownPrice, currency),
        });
      }
    }
  };

  return {
    getCause,
    formatDailyRevenue,
    getTitle: (alert) => {
      if (alert.type === 'jobDone') {
        return t(alert.job.status === 'done' ? 'alerts.titles.jobDone' : 'alerts.titles.jobFailed');
      }
      const { evidence } = getPrimaryCondition(alert);
      return t(
        `alerts.titles.${evidence.type === 'suppressed' && evidence.isSearchOnly ? 'searchSuppressed' : alert.type}`,
      );
    },
    getSubject: (alert) =>
      alert.type === 'jobDone' ? alert.job.subject : getProductName(getPrimaryCondition(alert)),
    getSummary: (alert) => {
      if (alert.type === 'jobDone') {
        return t(`common.jobs.kinds.${alert.job.kind}`);
      }
      const condition = getPrimaryCondition(alert);
      if (isAlertResolved(alert)) {
        const removal = alert.term ? 'termRemoved' : 'offerRemoved';
        return t(`alerts.resolutions.${condition.isRemoved ? removal : alert.type}`, {
          term: alert.term,
        });
      }
      // Amazon's messages are too long for a card, so a known topic is stated briefly.
      const [topic = 'other'] =
        condition.evidence.type === 'suppressed'
          ? condition.evidence.issues.map(getIssueTopic)
          : [];
      return topic === 'other' ? getCause(condition, alert.term) : t(`alerts.issueTopics.${topic}`);
    },
    formatSalesAtStake: (alert) =>
      listSalesAtStake(alert)
        .map(({ amount, currency }) => formatDailyRevenue(amount, currency))
        .join(' + '),
  };
}
