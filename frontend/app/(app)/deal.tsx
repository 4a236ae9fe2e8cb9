import type { ReactNode } from 'react';
import { PromotionCalculator } from '../../src/components/calculators/PromotionCalculator';

export default function DealRoute(): ReactNode {
  return <PromotionCalculator kind="deal" />;
}
