import { describe, expect, it } from 'vitest';
import {
  countByCategory,
  createTermLocator,
  getBrowseVerdict,
  getOverallVerdict,
  groupClaims,
  parseTermList,
} from '.';
import { findClaims } from '../claims';

describe('parseTermList', () => {
  it.each([
    'water bottle\nflask 1,5 l',
    'Water  Bottle, flask 1,5 l;WATER BOTTLE\r\n\r\n',
    '1. "water bottle"\n2) flask 1,5 l',
    '• water bottle\t12,400\n• flask 1,5 l\t880',
  ])('reads %j', (text) => {
    expect(parseTermList(text)).toEqual(['water bottle', 'flask 1,5 l']);
  });
});

describe('createTermLocator', () => {
  const locateTerm = createTermLocator({
    marketplace: 'UK',
    title: 'Steel Bottle',
    bullets: ['A bottle for the gym'],
    searchTerms: 'flask',
  });

  it.each([
    ['bottles', ['title', 'bullets'], []],
    ['steel flask', [], []],
    ['bottle for kids', [], ['kids']],
  ])('locates "%s"', (term, fields, missingWords) => {
    expect(locateTerm(term)).toEqual({ fields, missingWords });
  });
});

it('groups claims by rule, the most severe first, with each wording once', () => {
  const groups = groupClaims(
    findClaims('Velcro strap, velcro tab. Best seller, on sale', {
      language: 'en',
      marketplace: 'UK',
    }),
  );

  expect(groups.map(({ claims }) => claims.map(({ text }) => text))).toEqual([
    ['Best seller', 'on sale'],
    ['Velcro'],
  ]);
});

describe('category verdicts', () => {
  const toPath = (id) => [{ id, name: id }];
  const compareWith = (ids) => ({
    competitorCategories: countByCategory([...ids].map(toPath), toPath('a')),
  });

  it.each([
    ['aaab', 'matches'],
    ['bbbbaa', 'matches'],
    ['bbbbbaa', 'differs'],
    ['bbc', 'unknown'],
  ])('rates category a among competitors in %s as %s', (ids, expected) => {
    expect(getBrowseVerdict(compareWith(ids))).toBe(expected);
  });

  it("does not confirm a category without Amazon's recommendation", () => {
    expect(getOverallVerdict({ ...compareWith('aaa'), productType: 'LAMP' })).toBe('unknown');
  });
});
