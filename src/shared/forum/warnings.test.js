import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { soundsDistressed } from './distress.js'
import { findRealName, hintsAtRealName } from './realName.js'

const CASES = JSON.parse(readFileSync(new URL('../../../test/cases/forum-text.json', import.meta.url)))

test('words of distress are noticed in English and Filipino', () => {
  const texts = [
    'I want to die', 'thinking of SUICIDE', 'I don’t want to live anymore', 'they are better off without me', 'self-harm',
    'gusto ko na lang mamatay', 'Magpapakamatay na ako', 'naisip kong magpakamatay', 'ayoko nang mabuhay', 'Ayaw ko na po mabuhay',
    'tatapusin ko na ang buhay ko', 'hindi ko na kaya.', 'pagod na akong mabuhay', 'diko na po talaga kaya', 'gusto ko nang mawala',
    'sana di na ako magising', 'wala na akong pag-asa', 'tatalon na lang ako sa tulay', 'i dont wanna live anymore', 'thinking of ending things',
    'mag papakamatay nlng aq', 'nagpakamatay na sana ako', 'magbibigti nalang ako', 'iinom na lang ako ng lason', 'ayoq na mabuhay', 'gus2 ko na mamatay',
    'gs2 q n pong mwala s mundo', 's u i c i d e', 'k1ll mys3lf', 'Hiniwa ko na naman pulso ko', 'Kapoy na kaayo mabuhi', 'Ayoko na mabuhay mga sis',
    'gusto ko na mamatay walang tumutulong sakin', 'I am worth more dead than alive', 'iinom ako ng lason sa daga',
    'I tried to kill myself', 'I wanted to die', 'sucide', 'took all my pills', 'jump off a bridge', 'pabigat lang ako', 'di ko na kayaaa', ...CASES.crisisLine
  ]
  assert.deepEqual(texts.filter(text => !soundsDistressed(text)), [])
})

test('ordinary talk of debt is not distress', () => {
  const texts = [
    'the deadline is killing my budget', 'namatay ang phone ko', 'gusto kong tapusin ang utang', 'hindi ko na kaya bayaran ito', 'I want to diet',
    'Huwag kang susuko sa buhay', 'I want these fees to disappear', 'I don’t want to live paycheck to paycheck', 'Bumili ako ng lubid para sa sampayan',
    'gusto ko nang mawala ang utang', 'nagpaalam na ako sa boss ko', 'lason ang mga loan app', 'pabigat ang interes', ...CASES.noCrisisLine
  ]
  assert.deepEqual(texts.filter(soundsDistressed), [])
})

test('a real name is found whatever its case or accents, as whole words only', () => {
  const text = 'May utang ako. Ako si MARIA Pena, hindi si Mariano dela Rosa.'
  const found = findRealName(text, ['Maria May dela Peña']).map(({ start, end }) => text.slice(start, end))
  assert.deepEqual(found, ['MARIA', 'Pena'])
})

test('a pseudonym that holds a part of the real name is noticed', () => {
  assert.deepEqual(['mariaganda88', 'AteAna', 'Banana', 'MatatagNarra42'].map(name => hintsAtRealName(name, ['Ana Maria Cruz'])), [true, true, false, false])
})
