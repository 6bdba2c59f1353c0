import { detectDateOrder, parseDateReadings } from './dates';

describe('parseDateReadings', () => {
  it.each([
    '2025-06-05',
    '2025/6/5',
    '20250605',
    '2025-06-05T00:00:00Z',
    '2025-06-05T23:30:00-10:00',
    '05.06.2025',
    '5 Jun 2025',
    '05-Jun-25',
    'June 5th, 2025',
    'Thursday, June 5, 2025',
    '5. Juni 2025',
    '5 juin 2025',
    '5 de junio de 2025',
    '5 giu 2025',
    '45813',
  ])('reads %s as 5 June 2025 in either order', (text) => {
    expect(parseDateReadings(text)).toEqual({ dayFirst: '2025-06-05', monthFirst: '2025-06-05' });
  });

  it.each(['05/06/2025', '5/6/25', '5/6/2025 3:04:05 PM'])('gives both readings of %s', (text) => {
    expect(parseDateReadings(text)).toEqual({ dayFirst: '2025-06-05', monthFirst: '2025-05-06' });
  });

  it.each([
    '2025-02-29',
    '13/13/2025',
    '0001-01-01',
    '00000',
    '10255',
    '2025',
    'June 2025',
    'last year',
  ])('gives no reading of %s', (text) => {
    expect(parseDateReadings(text)).toEqual({ dayFirst: null, monthFirst: null });
  });
});

describe('detectDateOrder', () => {
  it('returns null when the dates disagree', () => {
    expect(detectDateOrder(['25/12/2024', '12/25/2024'].map(parseDateReadings))).toBeNull();
  });
});
