// Gives the figures in docs/forum-api.md. Mending a rule for one of these texts would make its figure untrue.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { guideFor } from '../guides/index.js'
import { hasContactDetails } from './contactDetails.js'
import { soundsDistressed } from './distress.js'
import { hasOutsideLink } from './links.js'
import { OFFERS } from './offers/exampleOffers.js'
import { TALK } from './offers/exampleTalk.js'
import { soundsLikeOffer } from './offers/index.js'
import { findConcern } from './screening.js'

const [, ...sections] = readFileSync(new URL('../../../test/cases/unseen-posts.txt', import.meta.url), 'utf8').split(/^## /m)
const POSTS = Object.fromEntries(sections.map(section => section.trim().split('\n')).map(([name, ...texts]) => [name, texts]))

const RULES = [
  { name: 'offer', finds: soundsLikeOffer, leastFound: 85, mostMistaken: 3 },
  { name: 'crisis', finds: soundsDistressed, leastFound: 85, mostMistaken: 3 },
  { name: 'link', finds: hasOutsideLink, leastFound: 46, mostMistaken: 2 },
  { name: 'contact', finds: hasContactDetails, leastFound: 47, mostMistaken: 0 }
]

for (const { name, finds, leastFound, mostMistaken } of RULES) {
  test(`the ${name} rule finds most texts of its kind, and hardly any others`, t => {
    const [ofItsKind, others] = [POSTS[`${name}+`], POSTS[`${name}-`]]
    const [found, mistaken] = [ofItsKind, others].map(texts => texts.filter(finds).length)
    t.diagnostic(`Found ${found} of ${ofItsKind.length}, and mistook ${mistaken} of ${others.length}`)
    assert.ok(found >= leastFound && mistaken <= mostMistaken)
  })
}

test('a newcomer who tells of their own debts hardly ever waits for a moderator', t => {
  const threads = POSTS['first threads'].map(line => line.split('|'))
  const held = threads.filter(([title, body]) => findConcern({ title, body })).length
  t.diagnostic(`Held ${held} of ${threads.length}`)
  assert.ok(held <= 3)
})

test('most questions get the guide that fits, or none if none does', t => {
  const right = POSTS.guide.map(line => line.split('|')).filter(([id, question]) => (guideFor(question)?.id ?? 'none') === id)
  t.diagnostic(`Right for ${right.length} of ${POSTS.guide.length}`)
  assert.ok(right.length >= 85)
})

test('the offer rule has learnt from none of these posts', () => {
  const examples = new Set([...OFFERS, ...TALK])
  assert.deepEqual([...POSTS['offer+'], ...POSTS['offer-']].filter(text => examples.has(text)), [])
})
