import { msg } from '@lingui/core/macro'

/** Lines to type, each with its meaning. The reader knows English and Filipino, so a translation must keep to those. */
export const EXAMPLES = [
  { typed: msg`2 kg bigas 52`, meaning: msg`₱52 a kilo` },
  { typed: msg`1/2 kilo baboy @320`, meaning: msg`₱320 a kilo` },
  { typed: msg`itlog x12 ₱8.50`, meaning: msg`₱8.50 each` },
  { typed: msg`kamatis ₱20`, meaning: msg`₱20 worth` },
  { typed: msg`mansanas 3 for 100`, meaning: msg`₱100 in all` },
  { typed: msg`baon 50 x 10 days`, meaning: msg`₱50 a day` }
]
