import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HELP_LINKS, OFFICES } from '../philippines.js'
import { GUIDES, guideFor, searchGuides } from './index.js'

test('a question in English or Filipino is offered the guide that fits it', () => {
  const questions = {
    'Makukulong ba ako kung hindi makabayad?': 'threats-of-jail',
    'Tinatawagan ng collector ang boss ko': 'collectors',
    'Legal ba ang 30% na tubo at penalty?': 'small-loan-caps',
    'I can’t pay this month': 'cannot-pay',
    'Uutang ba ako ulit pambayad sa isa?': 'borrowing-to-repay',
    'Humihingi ng processing fee bago i-release': 'advance-fee-scams',
    'Saan pwede magreklamo?': 'where-to-complain',
    'Legit ba ang app na ito?': 'checking-a-lender',
    'mkukulong b aq': 'threats-of-jail',
    'Chinat nila lahat ng friends ko': 'collectors',
    'Kinaltasan ako ng 500 na processing fee. Legal ba iyon?': 'small-loan-caps',
    'Wala koy ikabayad': 'cannot-pay',
    'Gusto ko sana mag-ipon kaso ang mahal ng bigas': undefined,
    'Salamat boss': undefined,
    'Paano mag-ipon para sa Pasko?': undefined
  }
  for (const [question, id] of Object.entries(questions)) assert.equal(guideFor(question)?.id, id, question)
})

test('a search finds a guide by its subject or by its own words', () => {
  assert.deepEqual(['KULONG', 'constitution', 'sa', 'bigas'].map(text => searchGuides(text).map(guide => guide.id)),
    [['threats-of-jail'], ['threats-of-jail'], [], []])
})

test('every guide has a source, and names only offices that Help lists', () => {
  for (const { id, sources, offices } of GUIDES) {
    assert.ok(sources.length > 0 && sources.every(source => HELP_LINKS.includes(source.href)), id)
    assert.ok(offices.every(key => OFFICES.some(office => office.key === key)), id)
  }
})

test('searching for the guides themselves lists them all, since a busy forum does not show them', () => {
  for (const typed of ['guide', 'Guides', 'gabay']) assert.deepEqual(searchGuides(typed), GUIDES)
})
