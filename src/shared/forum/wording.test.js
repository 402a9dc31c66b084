import assert from 'node:assert/strict'
import { test } from 'node:test'
import { anyRoot, formsOf, sentencesOf } from './wording.js'

test('texted, stretched, spaced and look-alike words are read in their usual spelling', () => {
  assert.deepEqual(sentencesOf('Gus2 q po mgbayad, kso wla p. Pwd b?! L0AN, p a u t a n g, hindiii'),
    ['gusto ko magbayad , kso wala p', 'pwede ba ?', 'loan , pautang , hindi'])
})

test('amounts, names of offices and English words are not taken for texting', () => {
  const text = 'kill the 15k sss bill that came per cell p500'
  assert.deepEqual(sentencesOf(text), [text])
})

test('an endless run of letters is read as short words', () => {
  assert.deepEqual(sentencesOf('hirap'.repeat(20))[0].split(' ').map(word => word.length), [40, 40, 20])
})

test('a root is found in each of its tenses', () => {
  const forms = anyRoot(formsOf('tawag lason'))
  assert.deepEqual(['tatawagan', 'tinawagan', 'tumatawag', 'lalasunin', 'tawad'].map(word => forms.test(word)), [true, true, true, true, false])
})
