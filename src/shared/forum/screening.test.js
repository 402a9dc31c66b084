// The texts are made up, and model-labelled.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { HELP_LINKS } from '../philippines.js'
import { findLinks, siteOf } from './links.js'
import { OFFERS, TALK } from './offerExamples.js'
import { findConcern } from './screening.js'

const lines = text => text.trim().split('\n').map(line => line.trim())
const misjudged = (texts, concern) => texts.filter(body => findConcern({ body }) !== concern)

const LINKS = lines(`
  Tingnan dito https://example.com/loan
  www.example.org
  punta ka sa example.com.
  bit.ly/3abc
  pesoagad.app
  EXAMPLE.XYZ/x
  example dot com
  example[.]ph
  example . com
  hxxps://example.test
  http://192.0.2.1/app.apk
  https://sec.gov.ph.example.com
  https://sec.gov.ph@example.com
  https://example.com/sec.gov.ph
  https://example.com\\.sec.gov.ph
  https://secgov.ph
  https://sеc.gov.ph
  https://sec.gov.ph at https://example.com
  https://mb.com.ph/ibang-balita
`)

test('offers of a loan or a paid fix are found', () => assert.deepEqual(misjudged(OFFERS, 'offer'), []))
test('warnings, questions, stories and advice are left alone', () => assert.deepEqual(misjudged(TALK, null), []))
test('links outside government sites are found, however they are dressed', () => assert.deepEqual(misjudged(LINKS, 'link'), []))
test('Help\'s own links are left alone', () => assert.deepEqual(misjudged(HELP_LINKS.map(link => `Basahin: ${link}.`), null), []))

test('the shared cases hold', () => {
  const { heldFromNewMember, notHeld } = JSON.parse(readFileSync(new URL('../../../test/cases/forum-text.json', import.meta.url)))
  assert.deepEqual([heldFromNewMember.filter(body => !findConcern({ body })), misjudged(notHeld, null)], [[], []])
})

test('an offer in a title counts, and stays one among other sentences', () => {
  assert.equal(findConcern({ title: 'Need cash?', body: 'PM me' }), 'offer')
  fc.assert(fc.property(fc.constantFrom(...OFFERS), fc.constantFrom('Hello po.', 'Kumusta kayo!', ''), (offer, greeting) => {
    assert.equal(findConcern({ body: `${greeting} ${offer.toUpperCase()}\nSalamat.` }), 'offer')
  }), { seed: 1 })
})

test('a link is opened as typed, and named by the site that it really leads to', () => {
  const links = findLinks('Dito (example.com/AbC), at https://sec.gov.ph@Example.org:8080/x. Ulit: example.com/AbC')
  assert.deepEqual(links, ['https://example.com/AbC', 'https://sec.gov.ph@Example.org:8080/x'])
  assert.deepEqual(links.map(siteOf), ['example.com', 'example.org'])
})

test('any text can be screened', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), noise => {
    assert.notEqual(findConcern({ body: `${noise} https://example.com/${noise}` }), null)
  }), { seed: 1 })
})
