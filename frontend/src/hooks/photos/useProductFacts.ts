import { productFactsSchema, type PhotoListing, type ProductFacts } from '@shelfgrade/core/photos';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useDraft } from '../common/useDraft';

export function useProductFacts(): [
  ProductFacts | undefined,
  (facts: ProductFacts | undefined) => void,
] {
  return useDraft('productFacts', productFactsSchema);
}

/** Clears the form's facts once they are in a listing that needs no retake, so the next product starts clean. */
export function useClearUsedFacts({ facts, warnings }: PhotoListing): void {
  const [formFacts, setFormFacts] = useProductFacts();
  const isUsed = warnings.length === 0 && shallow(formFacts, facts);
  useEffect(() => {
    if (isUsed) {
      setFormFacts(undefined);
    }
  }, [isUsed, setFormFacts]);
}
