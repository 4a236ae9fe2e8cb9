import { AppError } from '@shelfgrade/core/errors';
import { getFeeCategoryId } from '@shelfgrade/core/fees';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { isValidBarcode } from '@shelfgrade/core/product-id';
import { z } from 'zod';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import { procedure } from '../api/trpc';
import { findCatalogAccess } from '../seller/access';
import { findPackageSize } from './comparables';

const UPC_LENGTH = 12;
const EAN_LENGTH = 13;

export const marketProcedures = {
  /** Returns every listing of the barcode; several listings can share one. */
  lookUpBarcode: procedure
    .input(
      z.strictObject({
        code: z
          .string()
          .regex(/^\d{8,13}$/)
          .refine(isValidBarcode),
        marketplace: marketplaceSchema,
      }),
    )
    .query(async ({ ctx, input: { code, marketplace } }) => {
      const access = await findCatalogAccess(ctx);
      if (!access) {
        throw new AppError('sellerLinkRequired');
      }
      const isUpc = code.length === UPC_LENGTH;
      const { items } = await searchCatalogItems(ctx.amazon, access, {
        marketplace,
        // Amazon indexes by GTIN, in which an EAN-8 has leading zeros.
        identifiers: [isUpc ? code : code.padStart(EAN_LENGTH, '0')],
        identifiersType: isUpc ? 'UPC' : 'EAN',
      });
      return items.map((item) => ({
        asin: item.asin,
        title: item.listing.title,
        thumbnailUrl: item.thumbnailUrl,
        departmentRank: item.departmentRank,
        categoryId: getFeeCategoryId(item.listing.category),
        packageSize: findPackageSize(item),
      }));
    }),
};
