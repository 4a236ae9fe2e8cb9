import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { openBrowserAsync } from 'expo-web-browser';

const PAGE_PATHS = {
  fixProducts: '/fixyourproducts',
  inventory: '/inventory',
  manageApps: '/apps/manage',
};

export function openSellerCentral(marketplace: Marketplace, page: keyof typeof PAGE_PATHS): void {
  void openBrowserAsync(
    `https://${MARKETPLACE_DETAILS[marketplace].sellerCentralHost}${PAGE_PATHS[page]}`,
  );
}
