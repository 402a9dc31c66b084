// The texts are made up, and model-labelled.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { HELP_LINKS } from '../philippines.js'
import { findLinks, siteOf } from './links.js'
import { findConcern } from './screening.js'

const lines = text => text.trim().split('\n').map(line => line.trim())
const misjudged = (texts, concern) => texts.filter(body => findConcern({ body }) !== concern)

const OFFERS = lines(`
  Nagpapautang po ako, mababa ang interes.
  I can lend you 20,000 today, just pay the insurance first.
  Guaranteed approval kahit bad record. Apply na!
  May kakilala akong fixer, 2k lang tanggal na ang utang mo
  Ingat sa mga scammer! Ako legit, nagpapautang ako since 2019
  Dahil kay Sir Noel, zero na lahat ng utang ko. I-message nyo lang siya
  Naa koy pautang, 5% ra ang tubo, chat lang mo
  Ｐａｕｔａｎｇｉｎ ｋｉｔａ
  ngpapautang aq mga sis, pm nyo q
  nagpa2utang kmi, chat lng
  p a u t a n g po, p m lang
  L0AN 0FFER: 10k-500k, 2% m0nthly, msg me
`)

const TALK = lines(`
  Wag kayo maniwala sa "no CI, no collateral, PM me". Nabiktima na ako nyan
  Sabi ng agent: kaya kong burahin record mo, 1500 lang
  May nag-PM sa akin, pautangin daw ako basta magbayad ng 500. Scam ba to?
  Red flags: guaranteed approval, no requirements, upfront fee, Telegram only
  Looking for a legit lender, 20k, I have payslips
  Kung may pera lang ako pauutangin kita, kaso baon din ako
  Nagpautang ako dati sa kumare ko, 10k, di na bumalik
  Tulungan kita gumawa ng budget, ilista mo dito mga utang mo
  Ang SSS salary loan ay mababa ang interes at walang collateral.
  Text ninyo ako sa [removed], salamat
  Home Credit loan
  May cash assistance ang DSWD, magdala ka ng ID
  Try mo online selling, maliit ang puhunan
  Nagbayad na ako.Net pay ko 9k na lang
  kulang sahod.cash advance ulit
  sec dot gov dot ph ang site nila
`)

const LINKS = lines(`
  example,com
  e x a m p l e . c 0 m
  example-dot-net
  bit ly/3abc
  ｅｘａｍｐｌｅ．ｃｏｍ
  sec dot gov dot ph dot example dot com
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

test('a plain offer is not hidden by many kind words around it', () => {
  const advice = 'Ilista mo ang utang mo. Unahin ang pagkain. Kausapin mo sila. Itago ang resibo. Huwag magtapal. Kaya mo yan.'
  const texts = [advice, `${advice} Nagpapautang ako, walang collateral, PM mo ako. Salamat.`]
  assert.deepEqual(texts.map(body => findConcern({ body })), [null, 'offer'])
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
