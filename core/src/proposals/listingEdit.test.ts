import { expect, it } from 'vitest';
import { getListingEdit, containsEdit } from './listingEdit';

it('takes only the edited fields', () => {
  const original = { title: 'Bottle', bullets: ['Cold'], description: 'Steel' };

  expect(getListingEdit(original, { ...original, bullets: ['Cold', 'Hot'] })).toEqual({
    bullets: ['Cold', 'Hot'],
  });
});

it('ignores surrounding spaces and empty bullet points', () => {
  expect(
    getListingEdit(
      { title: 'Bottle', bullets: ['Cold'] },
      { title: ' Bottle ', bullets: ['Cold', ''] },
    ),
  ).toEqual({});
});

it('does not clear an unknown field that was left blank', () => {
  expect(getListingEdit({ title: 'Bottle' }, { title: 'Bottle', description: '' })).toEqual({});
});

it('treats reordered bullet points as different', () => {
  expect(containsEdit({ bullets: ['Cold', 'Hot'] }, { bullets: ['Hot', 'Cold'] })).toBe(false);
});
