// Worked by a separate calculation. A debt is [id, balance, rate, minimum], and what is expected
// of it is [months, last payment, interest, never at this amount].
export const WORKED_PAYOFFS = [
  {
    name: 'twelve payments, the last one 1,065.58',
    plan: ['snowball', 0],
    debts: [['a', 1000000, '3', 100000]],
    expected: [[12, 106558, 206558, false]],
    inAll: [12, 206558]
  },
  {
    name: 'a rounded instalment leaves two centavos: no seventh month',
    plan: ['snowball', 0],
    debts: [['a', 300000, '3', 55379]],
    expected: [[6, 55381, 32276, false]],
    inAll: [6, 32276]
  },
  {
    name: 'no interest, exact multiple',
    plan: ['snowball', 0],
    debts: [['a', 600000, '0', 100000]],
    expected: [[6, 100000, 0, false]],
    inAll: [6, 0]
  },
  {
    name: 'a remainder above a tenth of the minimum takes its own month',
    plan: ['snowball', 0],
    debts: [['a', 610001, '0', 100000]],
    expected: [[7, 10001, 0, false]],
    inAll: [7, 0]
  },
  {
    name: 'the payment equals the interest',
    plan: ['snowball', 0],
    debts: [['a', 2000000, '5', 100000]],
    expected: [[null, null, null, true]],
    inAll: [null, null]
  },
  {
    name: 'grows past 2^53 without a crash',
    plan: ['snowball', 0],
    debts: [['a', 1000000, '30', 100000]],
    expected: [[null, null, null, true]],
    inAll: [null, null]
  },
  {
    name: 'still shrinking at month 360',
    plan: ['snowball', 0],
    debts: [['a', 100000000, '1', 1000100]],
    expected: [[null, null, null, false]],
    inAll: [null, null]
  },
  {
    name: 'never at its own minimum, cleared by a freed one',
    plan: ['snowball', 0],
    debts: [['a', 2000000, '5', 100000], ['b', 300000, '0', 100000]],
    expected: [[18, 42143, 1142143, true], [3, 100000, 0, false]],
    inAll: [18, 1142143]
  },
  {
    name: 'a household, smallest balance first',
    plan: ['snowball', 150000],
    debts: [['card', 3800000, '3', 190000], ['app', 1488000, '0', 248000], ['pagibig', 2500000, '1.4583', 124211], ['tab', 185000, '0', 50000]],
    expected: [[13, 109400, 1074844, false], [4, 329000, 0, false], [8, 375611, 208088, false], [1, 185000, 0, false]],
    inAll: [13, 1282932]
  },
  {
    name: 'a household, highest rate first',
    plan: ['avalanche', 150000],
    debts: [['card', 3800000, '3', 190000], ['app', 1488000, '0', 248000], ['pagibig', 2500000, '1.4583', 124211], ['tab', 185000, '0', 50000]],
    expected: [[10, 468294, 737294, false], [6, 248000, 0, false], [12, 660470, 334497, false], [4, 35000, 0, false]],
    inAll: [12, 1071791]
  },
  {
    name: 'a remainder of exactly a tenth is settled',
    plan: ['snowball', 0],
    debts: [['a', 610000, '0', 100000]],
    expected: [[6, 110000, 0, false]],
    inAll: [6, 0]
  },
  {
    name: 'a remainder is settled after the rest is sent, on top of the monthly sum',
    plan: ['snowball', 50000],
    debts: [['a', 200000, '0', 50000], ['b', 210000, '0', 200000]],
    expected: [[2, 100000, 0, false], [1, 210000, 0, false]],
    inAll: [2, 0]
  },
  {
    name: 'the first month’s payment includes the extra',
    plan: ['snowball', 50000],
    debts: [['a', 2000000, '5', 100000]],
    expected: [[23, 78477, 1378477, false]],
    inAll: [23, 1378477]
  },
  {
    name: 'equal rates: the smaller balance first',
    plan: ['avalanche', 100000],
    debts: [['a', 900000, '2', 50000], ['b', 300000, '2', 50000]],
    expected: [[7, 91565, 82263, false], [3, 9302, 9302, false]],
    inAll: [7, 91565]
  },
  {
    name: 'equal balances: the lower id first',
    plan: ['snowball', 100000],
    debts: [['b', 500000, '0', 50000], ['a', 500000, '0', 50000]],
    expected: [[5, 200000, 0, false], [4, 50000, 0, false]],
    inAll: [5, 0]
  },
  {
    name: 'half a centavo rounds up',
    plan: ['snowball', 0],
    debts: [['a', 165000, '4.35', 50000]],
    expected: [[4, 32207, 17207, false]],
    inAll: [4, 17207]
  },
  {
    name: 'cleared in month 360',
    plan: ['snowball', 0],
    debts: [['a', 36000000, '0', 100000]],
    expected: [[360, 100000, 0, false]],
    inAll: [360, 0]
  },
  {
    name: 'not cleared in month 361',
    plan: ['snowball', 0],
    debts: [['a', 36100000, '0', 100000]],
    expected: [[null, null, null, false]],
    inAll: [null, null]
  }
]
