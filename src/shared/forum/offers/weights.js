// Logistic regression: learns from labelled examples how much each of their features counts for or against.
import { remembered } from '../../cached.js'

const ROUNDS = 20
const FIRST_STEP = 0.1
// Pulls each weight towards zero, so that no one feature settles the matter.
const SHRINKAGE = 0.01
// A "yes" must be earned: what is unlike all the examples is a "no".
const LOG_ODDS_AT_FIRST = -2.5

function likelihoodOf (entries) {
  let sum = LOG_ODDS_AT_FIRST
  for (const entry of entries) sum += entry?.weight ?? 0
  return 1 / (1 + Math.exp(-sum))
}

/**
 * @param {{ features: string[], isYes: boolean }[]} examples
 * @returns {(features: string[]) => number} How likely a "yes" is with those features, from 0 to 1.
 */
export function learnFrom (examples) {
  const byFeature = new Map()
  const entryOf = feature => remembered(byFeature, feature, () => ({ weight: 0 }))
  const lessons = examples
    // The sine mixes yes and no, in the same order at every start.
    .map(({ features, isYes }, index) => ({ entries: features.map(entryOf), isYes, turn: Math.sin(index) }))
    .sort((left, right) => left.turn - right.turn)

  for (let round = 0; round < ROUNDS; round++) {
    const step = FIRST_STEP * (1 - round / ROUNDS)
    for (const { entries, isYes } of lessons) {
      const error = Number(isYes) - likelihoodOf(entries)
      for (const entry of entries) entry.weight += step * (error - SHRINKAGE * entry.weight)
    }
  }
  return features => likelihoodOf(features.map(feature => byFeature.get(feature)))
}
