import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { AppError } from '@shelfgrade/core/errors';
import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { SALES_PERIOD_DAY_COUNT, type SkuAmounts } from '@shelfgrade/core/seller';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';
import { formatLocalMidnight } from './sales';
import { requestRequiredBody } from './sellerAccess';

const API_PATH = '/reports/2021-06-30';
const DOWNLOAD_TIMEOUT_MS = 60_000;
const CREATE_REPORT: AmazonOperation = {
  name: 'createReport',
  method: 'POST',
  requestsPerSecond: 0.0167,
  burst: 15,
};
const GET_REPORT: AmazonOperation = {
  name: 'getReport',
  method: 'GET',
  requestsPerSecond: 2,
  burst: 15,
};
const GET_REPORT_DOCUMENT: AmazonOperation = {
  name: 'getReportDocument',
  method: 'GET',
  requestsPerSecond: 0.0167,
  burst: 15,
};

const reportContentSchema = z.object({
  salesAndTrafficByAsin: z.array(
    z.object({
      childAsin: z.string().optional(),
      sku: z.string().optional(),
      salesByAsin: z.object({
        unitsOrdered: z.number(),
        orderedProductSales: z.object({ amount: z.number() }),
      }),
    }),
  ),
});

type ReportProgress = { status: 'pending' | 'failed' } | { status: 'done'; documentId: string };

/** Requests sales by SKU for the sales period that ended yesterday, and returns the report's ID. */
export async function createSkuSalesReport(
  amazon: AmazonClient,
  access: AmazonAccess,
  { marketplace, nowMs }: { marketplace: Marketplace; nowMs: number },
): Promise<string> {
  // This report uses only the UTC date of each bound, and includes both.
  const getBound = (dayOffset: number): string =>
    `${formatLocalMidnight(marketplace, nowMs, dayOffset).slice(0, 10)}T00:00:00Z`;
  const { reportId } = await requestRequiredBody(amazon, access, {
    operation: CREATE_REPORT,
    path: `${API_PATH}/reports`,
    body: {
      reportType: 'GET_SALES_AND_TRAFFIC_REPORT',
      marketplaceIds: [MARKETPLACE_DETAILS[marketplace].id],
      dataStartTime: getBound(-SALES_PERIOD_DAY_COUNT),
      dataEndTime: getBound(-1),
      reportOptions: { asinGranularity: 'SKU' },
    },
    responseSchema: z.object({ reportId: z.string() }),
  });
  return reportId;
}

export async function getReportProgress(
  amazon: AmazonClient,
  access: AmazonAccess,
  reportId: string,
): Promise<ReportProgress> {
  const report = await amazon.callOperation(access, {
    operation: GET_REPORT,
    path: `${API_PATH}/reports/${encodeURIComponent(reportId)}`,
    responseSchema: z.object({
      processingStatus: z.string(),
      reportDocumentId: z.string().optional(),
    }),
  });
  // A FATAL report has a document too, which holds only `errorDetails`.
  if (report?.processingStatus === 'DONE' && report.reportDocumentId) {
    return { status: 'done', documentId: report.reportDocumentId };
  }
  const isPending = report && ['IN_QUEUE', 'IN_PROGRESS'].includes(report.processingStatus);
  return { status: isPending ? 'pending' : 'failed' };
}

export async function downloadSkuSalesReport(
  { amazon, fetchAmazonUrl }: Pick<Dependencies, 'amazon' | 'fetchAmazonUrl'>,
  access: AmazonAccess,
  documentId: string,
): Promise<SkuAmounts[]> {
  const { url, compressionAlgorithm } = await requestRequiredBody(amazon, access, {
    operation: GET_REPORT_DOCUMENT,
    path: `${API_PATH}/documents/${encodeURIComponent(documentId)}`,
    responseSchema: z.object({ url: z.url(), compressionAlgorithm: z.literal('GZIP').optional() }),
  });
  try {
    const response = await fetchAmazonUrl(new URL(url), {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`status ${response.status}`);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = compressionAlgorithm ? await promisify(gunzip)(bytes) : bytes;
    const { salesAndTrafficByAsin } = reportContentSchema.parse(JSON.parse(content.toString()));
    return salesAndTrafficByAsin.flatMap(({ sku, childAsin, salesByAsin }) =>
      sku === undefined
        ? []
        : [
            {
              sku,
              asin: childAsin,
              revenue: salesByAsin.orderedProductSales.amount,
              unitCount: salesByAsin.unitsOrdered,
            },
          ],
    );
  } catch (error) {
    logger.error(`download of report document ${documentId} failed: ${String(error)}`);
    throw new AppError('amazonUnavailable', undefined, { cause: error });
  }
}
