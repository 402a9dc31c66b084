/** One of each kind of pay cycle, with the days that short months make awkward. */
export const PAY_CYCLES = {
  'on the 15th and 30th': { every: 'halfMonth', days: [15, 30] },
  'on the 10th and 25th': { every: 'halfMonth', days: [10, 25] },
  'on the 5th and 31st': { every: 'halfMonth', days: [5, 31] },
  'on the 13th and 28th': { every: 'halfMonth', days: [13, 28] },
  'on Mondays': { every: 'week', weekday: 1 },
  'on Saturdays': { every: 'week', weekday: 6 },
  'every two weeks': { every: 'twoWeeks', on: '2027-01-08' },
  'on the 1st': { every: 'month', days: [1] },
  'on the 31st': { every: 'month', days: [31] },
  'by the day': { every: 'week', weekday: 1, varies: true }
}
