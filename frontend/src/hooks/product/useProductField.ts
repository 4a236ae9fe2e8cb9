import type { Marketplace } from '@shelfgrade/core/marketplaces';
import {
  parseProductInput,
  parseProductReference,
  type ProductId,
  type ProductReference,
} from '@shelfgrade/core/product-id';
import { useState } from 'react';
import { useMarketplace } from '../common/useMarketplace';
import { useRouteProduct } from './useRouteProduct';

export interface ProductFieldState {
  text: string;
  marketplace: Marketplace;
  /** True from a failed `validate` until the text changes. */
  isInvalid: boolean;
  /** A link in `text` also selects its marketplace. */
  setText: (text: string) => void;
  setMarketplace: (marketplace: Marketplace) => void;
  setProduct: (product: ProductId) => void;
  /** Returns the product, or shows "No product ID found" and returns undefined. */
  validate: () => ProductReference | undefined;
}

/** The state of a ProductField. It starts from the route's `asin` and `marketplace` parameters. */
export function useProductField(): ProductFieldState {
  const routeProduct = useRouteProduct();
  const [input, setInput] = useState({ text: routeProduct.asin ?? '', isInvalid: false });
  const [lastMarketplace, setLastMarketplace] = useMarketplace();
  const [selectedMarketplace, setSelectedMarketplace] = useState(routeProduct.marketplace);
  const marketplace = selectedMarketplace ?? lastMarketplace;

  function setMarketplace(nextMarketplace: Marketplace): void {
    setSelectedMarketplace(nextMarketplace);
    setLastMarketplace(nextMarketplace);
  }

  function setText(text: string): void {
    setInput({ text, isInvalid: false });
    const parsedInput = parseProductInput(text);
    if (parsedInput.kind === 'asin' && parsedInput.marketplace) {
      setMarketplace(parsedInput.marketplace);
    }
  }

  return {
    ...input,
    marketplace,
    setText,
    setMarketplace,
    setProduct: (product) => {
      setText(product.asin);
      setMarketplace(product.marketplace);
    },
    validate: () => {
      const reference = parseProductReference(input.text, marketplace);
      setInput({ text: input.text, isInvalid: !reference });
      return reference;
    },
  };
}
