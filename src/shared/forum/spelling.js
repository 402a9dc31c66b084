// Reads a texted word as the word that it stands for: "gs2", "gsto" and "gustu" are all "gusto".
import { remembered } from '../cached.js'

// Too short, or too far from their word, to be worked out.
const SHORT_FORMS = new Map(`
  ako = aq aqo akoh, akong = aqng, ko = q qo ku koh, kong = qng, mo = m mu, ka = k, kayo = kau, sayo = sau,
  nyo = niyo ninyo nio nyu, siya = sya xa cya, niya = nya, na = n, ba = b, sa = s, pag = pg, kung = kng,
  yung = ung yng, lang = lng lamang, na lang = nalang nlng nlang nalng, hindi = di d hnd dili,
  hindi ko = diko dko dq hindiko, ayaw ko = ayoko ayuko ayoq ayq ayko ayawko ayokong yoko yoq,
  gusto = gustong guto, gusto ko = gustoko gustokong, huwag = wag wg, pwede = puwede pede pde, sino = cnu cno,
  magising = mgcng magicing, daw = raw dw kuno, you = u, your = ur, please = pls plz, message = msg mssg,
  text = txt, myself = mysef meself myslf, want to = wanna wana, going to = gonna, cant = cannot, i am = im,
  i have = ive, kill = kil, interest = interes intrest
`.split(',').flatMap(entry => {
    const [word, forms] = entry.trim().split(' = ')
    return forms.split(' ').map(form => [form, word])
  }))

// The words that the forum's rules look for. Where a spelling fits two, the earlier wins.
const KNOWN_WORDS = `
  ako akong kami kayo kita kitang namin natin sakin samin sila nila hindi wala walang sana gusto ayaw kaya kayang pwede
  meron para kapag kahit lahat talaga naman muna agad bago bakit paano saan sino sabi ingat dito kailangan kilala alam
  mamatay mamamatay patay magpakamatay magpapakamatay nagpakamatay pakamatay papatayin kamatayan mawala mawawala maglaho
  mabuhay buhay mabuhi magising gumising matulog magpahinga tapusin tatapusin matapos wakasan sarili mundo pagod sumuko
  magbigti magbibigti maglaslas lason lubid tumalon tatalon tulay uminom iinom gamot pabigat paalam pagasa naiisip
  iniisip saktan sinasaktan magpatiwakal mabuti saysay silbi kwenta habambuhay tuluyan
  utang pautang pautangin pauutangin nagpapautang magpapautang magpautang umutang uutang mangutang hiram humiram hihiram
  pahiram pahiramin nagpapahiram nagpapaloan pera puhunan tubo mababa mabilis bayad magbayad nagbayad bayaran mabayaran
  makabayad nakabayad pambayad hulog padala magpadala tulong tulungan tutulungan burahin buburahin mabura tanggal
  tanggalin makukulong makulong ipapakulong kulong kakasuhan pulis barangay tinatawagan tinawagan tumatawag tinatakot
  pinapahiya trabaho pamilya reklamo magreklamo isumbong naloko kaltas legit collector penalty record approve approved
  registered suicide
`.trim().split(/\s+/)

// Words in their own right, which only look like a known word with vowels left out.
const OTHER_WORDS = 'kill cell came mon pan per par bag sin san tub kit kay wall pulse'.split(' ')

const LOOK_ALIKES = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '@': 'a', $: 's' }
const AMOUNT = /^(?:p|php)?\d+(?:k|x|st|nd|rd|th|am|pm|php|pesos|days?|mos|months?|mins?|hrs?)?$/
const STRETCHED = /\B([a-z])\1{2,}/g
const SHORTEST_GUESS = 3
const MOST_REMEMBERED = 5000

const SAME_SOUNDS = [[/2/g, 'to'], [/[qc]/g, 'k'], [/u/g, 'o'], [/e/g, 'i'], [/ai$/, 'ay']]

const soundOf = word => SAME_SOUNDS.reduce((sound, [letters, standard]) => sound.replace(letters, standard), word)
const consonantsOf = sound => sound[0] + sound.slice(1).replace(/[aio]/g, '')

const knownByConsonants = new Map()
for (const word of KNOWN_WORDS) remembered(knownByConsonants, consonantsOf(soundOf(word)), () => []).push(word)
const asTyped = new Set([...KNOWN_WORDS, ...OTHER_WORDS])

/** Whether `short` is `full` with some letters left out. */
function isShortFor (short, full) {
  let matched = 0
  for (const letter of full) if (letter === short[matched]) matched++
  return matched === short.length
}

function findKnown (word) {
  const sound = soundOf(word)
  return knownByConsonants.get(consonantsOf(sound))?.find(known => isShortFor(sound, soundOf(known)))
}

function workOut (typed) {
  if (AMOUNT.test(typed)) return typed
  const word = typed.replace(/[01345@$]/g, sign => LOOK_ALIKES[sign]).replace(STRETCHED, '$1')
  if (SHORT_FORMS.has(word)) return SHORT_FORMS.get(word)
  if (word.length < SHORTEST_GUESS || asTyped.has(word)) return word
  // A 2 is "to" in "gus2", and doubles a syllable in "nagpa2utang".
  return findKnown(word) ?? (word.includes('2') ? findKnown(word.replace(/(\w\w)2/g, '$1$1')) : null) ?? word
}

// The composer reads the same words again at every keystroke.
const workedOut = new Map()

/** A lower-case word in its usual spelling. One that no rule looks for comes back much as it was. */
export function respell (typed) {
  if (workedOut.size > MOST_REMEMBERED) workedOut.clear()
  return remembered(workedOut, typed, workOut)
}
