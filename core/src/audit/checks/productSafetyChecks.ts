import type { RuleCheck } from './ruleCheck';

const FIELDS = ['productSafety'] as const;

export const PRODUCT_SAFETY_CHECKS: RuleCheck[] = [
  {
    ruleId: 'gpsrManufacturer',
    fields: FIELDS,
    findViolation: ({ context }) => !context.productSafety?.hasManufacturer && {},
  },
  {
    ruleId: 'gpsrResponsiblePerson',
    fields: FIELDS,
    findViolation: ({ context }) => !context.productSafety?.hasResponsiblePerson && {},
  },
  {
    ruleId: 'gpsrSafetyInformation',
    fields: FIELDS,
    findViolation: ({ context }) => !context.productSafety?.hasSafetyInformation && {},
  },
];
