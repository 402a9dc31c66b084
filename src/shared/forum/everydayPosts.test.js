import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { findContactDetails, hasContactDetails } from './contactDetails.js'
import { soundsDistressed } from './distress.js'

const POSTS = JSON.parse(readFileSync(new URL('../../../test/cases/everyday-posts.json', import.meta.url)))

test('sums, dates and labelled numbers pass, and phone numbers and addresses do not', () => {
  assert.deepEqual(POSTS.allowed.filter(hasContactDetails), [])
  assert.deepEqual(POSTS.blocked.filter(text => !hasContactDetails(text)), [])
})

test('a mailbox named without its address earns a warning', () => {
  assert.deepEqual(findContactDetails('gmail ko benreyes88'), { sure: [], possible: [{ start: 9, end: 19 }] })
})

test('distress brings the crisis line, even beside a figure of speech, which alone does not', () => {
  assert.deepEqual(POSTS.crisisLine.filter(text => !soundsDistressed(text)), [])
  assert.deepEqual(POSTS.noCrisisLine.filter(soundsDistressed), [])
})
