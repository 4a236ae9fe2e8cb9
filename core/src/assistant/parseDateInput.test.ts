import { expect, it } from 'vitest';
import { parseDateInput } from './parseDateInput';

it.each([
  '01/03/2027',
  '1.3.27',
  ' 1-3-2027 ',
  '2027-03-01',
  '2027/3/1',
  '1st March 2027',
  'MARCH 1, 2027',
  '1. März 2027',
  '1er mars 2027',
  '1 Mar 27',
])('reads "%s" as 1 March 2027', (text) => {
  expect(parseDateInput(text)).toBe('2027-03-01');
});

it.each(['', 'soon', '31/02/2027', '03/31/2027', '1 jui 2027', '1/3', '1/3/202', '1/3/2027/4'])(
  'rejects "%s"',
  (text) => {
    expect(parseDateInput(text)).toBeUndefined();
  },
);
