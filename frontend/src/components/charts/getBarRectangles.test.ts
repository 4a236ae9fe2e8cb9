import { getBarRectangles } from './getBarRectangles';

const SIZE = { width: 200, height: 100 };

it('scales bars from zero', () => {
  expect(getBarRectangles([50, 100], SIZE)).toMatchObject([
    { y: 50, height: 50 },
    { y: 0, height: 100 },
  ]);
});

it('draws a negative value below the zero line', () => {
  expect(getBarRectangles([3, -1], SIZE)).toMatchObject([
    { y: 0, height: 75, isNegative: false },
    { y: 75, height: 25, isNegative: true },
  ]);
});

it('keeps bars visible when every value is zero', () => {
  expect(getBarRectangles([0], SIZE)).toMatchObject([{ y: 98, height: 2 }]);
});
