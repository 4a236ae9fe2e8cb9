import { marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import { getLocales } from 'expo-localization';
import { useDraft } from './useDraft';

function getDeviceMarketplace(): Marketplace {
  const { regionCode } = getLocales()[0];
  return marketplaceSchema.catch('DE').parse(regionCode === 'GB' ? 'UK' : regionCode);
}

/** The marketplace that the user chose last on any screen; at first, that of the device's region. */
export function useMarketplace(): [Marketplace, (marketplace: Marketplace) => void] {
  const [marketplace, setMarketplace] = useDraft('marketplace', marketplaceSchema);
  return [marketplace ?? getDeviceMarketplace(), setMarketplace];
}
