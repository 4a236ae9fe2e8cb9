import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import { z } from 'zod';
import type { AuthorizedEnvironment } from '../amazon/grants';
import { respondWithError } from '../faults';
import type { StandInState } from '../state';
import { listStandInOffers } from './offers';
import { createInvalidInputError, parseMarketplace } from './requests';
import { getSales, listDates } from './sales';
import { getStandInSeller, type StandInReport, type StandInSeller } from './state';

const API_PATH = '/amazon/api/reports/2021-06-30';
const REPORT_TYPE = 'GET_SALES_AND_TRAFFIC_REPORT';
/** The report's schema requires these, although the backend reads none. */
const TRAFFIC_FIELDS = [
  'browserSessions',
  'mobileAppSessions',
  'sessions',
  'browserSessionPercentage',
  'mobileAppSessionPercentage',
  'sessionPercentage',
  'browserPageViews',
  'mobileAppPageViews',
  'pageViews',
  'browserPageViewsPercentage',
  'mobileAppPageViewsPercentage',
  'pageViewsPercentage',
  'buyBoxPercentage',
  'unitSessionPercentage',
];

const specificationSchema = z.object({
  reportType: z.literal(REPORT_TYPE),
  marketplaceIds: z.tuple([z.string()]),
  dataStartTime: z.iso.datetime({ offset: true }),
  dataEndTime: z.iso.datetime({ offset: true }),
  reportOptions: z.object({ asinGranularity: z.literal('SKU') }),
});

function createReportContent(
  seller: StandInSeller,
  { marketplace, dataStartTime, dataEndTime }: StandInReport,
): object {
  if (seller.reportStatus === 'FATAL') {
    return { errorDetails: 'A client error occurred.' };
  }
  const { id, currency } = MARKETPLACE_DETAILS[marketplace];
  const firstDate = dataStartTime.slice(0, 10);
  const lastDate = dataEndTime.slice(0, 10);
  const dates = [...listDates(firstDate, lastDate), lastDate];
  const trafficByAsin = Object.fromEntries(TRAFFIC_FIELDS.map((name) => [name, 0]));
  return {
    reportSpecification: {
      reportType: REPORT_TYPE,
      reportOptions: { dateGranularity: 'DAY', asinGranularity: 'SKU' },
      dataStartTime: firstDate,
      dataEndTime: lastDate,
      marketplaceIds: [id],
    },
    salesAndTrafficByDate: [],
    salesAndTrafficByAsin: listStandInOffers(seller, marketplace).map((offer) => {
      const { revenue, unitCount } = getSales([offer], dates);
      return {
        parentAsin: offer.asin,
        childAsin: offer.asin,
        sku: offer.sku,
        salesByAsin: {
          unitsOrdered: unitCount,
          totalOrderItems: unitCount,
          orderedProductSales: { amount: revenue, currencyCode: currency },
        },
        trafficByAsin,
      };
    }),
  };
}

export function createReportRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  const { reportsById } = state.sellers;
  return new Hono<AuthorizedEnvironment>()
    .post(`${API_PATH}/reports`, async (context) => {
      const specification = specificationSchema.safeParse(await context.req.json());
      if (!specification.success) {
        throw createInvalidInputError(context, z.prettifyError(specification.error));
      }
      const { marketplaceIds, dataStartTime, dataEndTime } = specification.data;
      const reportId = randomUUID();
      reportsById.set(reportId, {
        sellerId: context.var.sellerId,
        marketplace: parseMarketplace(context, marketplaceIds[0]),
        dataStartTime,
        dataEndTime,
      });
      return context.json({ reportId }, 202);
    })
    .get(`${API_PATH}/reports/:reportId`, (context) => {
      const reportId = context.req.param('reportId');
      if (reportsById.get(reportId)?.sellerId !== context.var.sellerId) {
        return respondWithError(context, 404, 'NotFound', `Report ${reportId} not found`);
      }
      const { reportStatus } = getStandInSeller(state.sellers, context.var.sellerId);
      return context.json({
        reportId,
        reportType: REPORT_TYPE,
        createdTime: new Date().toISOString(),
        processingStatus: reportStatus,
        reportDocumentId: reportStatus === 'IN_QUEUE' ? undefined : reportId,
      });
    })
    .get(`${API_PATH}/documents/:reportDocumentId`, (context) => {
      const reportDocumentId = context.req.param('reportDocumentId');
      return context.json({
        reportDocumentId,
        url: `${state.url}/amazon/report-documents/${reportDocumentId}`,
        compressionAlgorithm: 'GZIP',
      });
    })
    .get('/amazon/report-documents/:reportId', (context) => {
      const report = reportsById.get(context.req.param('reportId'));
      if (!report) {
        return context.notFound();
      }
      const content = createReportContent(getStandInSeller(state.sellers, report.sellerId), report);
      return context.body(new Uint8Array(gzipSync(JSON.stringify(content))));
    });
}
