import type { ReactNode } from 'react';
import { AmazonTopicsForm } from '../../../src/components/reviews/AmazonTopicsForm';
import { ImportOptions } from '../../../src/components/reviews/ImportOptions';
import { SavedResultsScreen } from '../../../src/components/reviews/SavedResultsScreen';
import { useRouteProduct } from '../../../src/hooks/product/useRouteProduct';

export default function ReviewsRoute(): ReactNode {
  return (
    <SavedResultsScreen>
      <ImportOptions {...useRouteProduct()} />
      <AmazonTopicsForm />
    </SavedResultsScreen>
  );
}
