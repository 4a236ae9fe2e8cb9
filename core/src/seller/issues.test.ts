import { expect, it } from 'vitest';
import { getIssueTopic } from './issues';

it.each([
  [['main_product_image_locator'], ['MISSING_ATTRIBUTE'], 'image'],
  [[], ['INVALID_IMAGE'], 'image'],
  [['gpsr_manufacturer_reference'], ['MISSING_ATTRIBUTE'], 'safety'],
  [['item_name'], ['INVALID_ATTRIBUTE'], 'text'],
  [[], ['INVALID_PRICE'], 'price'],
  [[], ['QUALIFICATION_REQUIRED'], 'approval'],
  [['ingredients'], ['MISSING_ATTRIBUTE'], 'missingAttribute'],
  [[], ['A_FUTURE_CATEGORY'], 'other'],
])(
  'classifies attributes %j and categories %j as %s',
  (attributeNames, categories, expectedTopic) => {
    expect(getIssueTopic({ attributeNames, categories })).toBe(expectedTopic);
  },
);
