import { shuffle } from '@/domain/shuffle';

test('keeps every item exactly once', () => {
  const items = Array.from({ length: 30 }, (_, index) => index);

  expect(shuffle(items).sort((left, right) => left - right)).toEqual(items);
});

test('does not modify its input', () => {
  const items = ['a', 'b', 'c'];

  shuffle(items, () => 0);

  expect(items).toEqual(['a', 'b', 'c']);
});

test('maps the six equally likely draws for three items to six different orders', () => {
  const draws = [1 / 6, 3 / 6, 5 / 6].flatMap((firstDraw) => [
    [firstDraw, 1 / 4],
    [firstDraw, 3 / 4],
  ]);

  const orders = draws.map((draw) => shuffle(['a', 'b', 'c'], () => draw.shift()).join(''));

  expect(new Set(orders).size).toBe(6);
});
