import type { ReactNode } from 'react';
import { PromotionCalculator } from '../../src/components/calculators/PromotionCalculator';

export default function CouponRoute(): ReactNode {
  return <PromotionCalculator kind="coupon" />;
}
