import { createScale, findNearest, partitionLength, traceArea } from './geometry';

test('a scale with a reversed range puts larger values higher', () => {
  expect(createScale([100, 200], [80, 0])(175)).toBe(20);
});

test('a scale centres a domain of one value', () => {
  expect(createScale([7, 7], [0, 300])(7)).toBe(150);
});

test('an area returns along its lower line', () => {
  const upper = [
    { x: 0, y: 1 },
    { x: 9, y: 2 },
  ];
  const lower = [
    { x: 0, y: 5 },
    { x: 9, y: 6 },
  ];

  expect(traceArea(upper, lower)).toBe('M0.0 1.0L9.0 2.0L9.0 6.0L0.0 5.0Z');
});

test('the nearest value is found among uneven gaps', () => {
  expect(findNearest([0, 400, 410], 250)).toBe(400);
});

test('a partition is proportional and contiguous', () => {
  expect(partitionLength([{ value: 3 }, { value: 1 }], 100)).toMatchObject([
    { offset: 0, length: 75 },
    { offset: 75, length: 25 },
  ]);
});

test('a partition of zero values has zero lengths', () => {
  expect(partitionLength([{ value: 0 }], 100)).toMatchObject([{ length: 0 }]);
});
