import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { say } from '../words.js'
import { pseudonymKey } from './pseudonymKey.js'
import { findPseudonymProblem, offerPseudonym } from './pseudonyms.js'

test('names that look alike share a key', () => {
  for (const name of ['atelola', 'ATELOLA', 'AteLoIa', 'AteL0la', 'Ate_Lo1a']) assert.equal(pseudonymKey(name), pseudonymKey('AteLola'), name)
  assert.equal(pseudonymKey('Rnaria'), pseudonymKey('Maria'))
  assert.equal(pseudonymKey('Nin\u0303o'), pseudonymKey('NIÑO'))
  assert.equal(pseudonymKey('VVa5ak_Nino'), pseudonymKey('WasakNiño'))
  assert.notEqual(pseudonymKey('AteLila'), pseudonymKey('AteLola'))
})

test('ordinary names are allowed', () => {
  const names = [
    'Niño', 'Nin\u0303o', 'AteLola', 'kuya_88', 'Badminton', 'Secret_Ko', 'Modesto', 'KuyaPao', 'AhonTayo', ' Maya ',
    'ModernNanay', 'model_ate', 'Modista', 'Moda_Queen', 'GoodMood', 'moody', 'TipidMode', 'Komodo', 'Moderate', 'SadMinsan', 'Edmin', 'Admiral', 'Stafford',
    'SupportiveAte', 'second_chance', 'Govinda', 'Cecilia', 'Populista', 'BayadNa_Yahoo', 'BrightOutlook', 'BigMail', 'Paolo', 'Juan_PH', 'Sitcom', 'mass_com',
    'tiktok_queen', 'Ana_at_Juan', 'its_me_ana', 'GreatOutlook', 'Wa_Me_Pera', 'Rom_Com', 'ReadMind', 'PlacidMind', 'GladMinda'
  ]
  assert.deepEqual(names.filter(findPseudonymProblem), [])
})

test('each refusal names its cause', () => {
  const refusals = [
    [/only letters/, ['AteL\u043ela', 'Ate\u200bLola', 'Ate Lola', '<b>hi</b>']],
    [/3 to 20/, ['', 'ab', 'a'.repeat(21)]],
    [/Remove contact details/, ['09170000123', 'txt_0917_000_0123', 'juan_at_gmail_com']],
    [/staff or an office/, ['Admin', '4dm1n_ko', 'M0derator', 'Mod_Ana', 'SEC_Agent', 'secph', 'NBI2027', 'AhonTeam', 'deleted_user', 'BSPhelp']],
    [/staff or an office/, ['attycruz', 'Sheriff_Juan', 'secphilippines', 'Ahon_Forum', 'PAO_Lawyer', 'Moderador']],
    [/staff or an office/, ['Admiin', 'Aadddmin', 'Adnnin', 'Aclmin', 'Admn_Ana', 'Amdin', 'Moderater', 'Modrator', 'Offical_Ahon', 'Pulisss', 'Ahon_Suport', 'ForumAdMin', 'TheadMins']],
    [/staff or an office/, ['modana', 'modkuya', 'M0d_Ana', 'Ana_M0d', 'anamod', 'modedna', 'staffbantay', 'supportmaria', 'nbijuan88', 'Ana_5taff']],
    [/Remove contact details/, ['juan_gmail_com', 'juangmailcom', 'JuanAtGmail', 'juan88gmail', 'juan_gmai1', 'juan_yahoo_com', 'juan_at_yahoo', 'JuanHotmail']],
    [/Remove contact details/, ['juan_example_com', 'PautangDotCom', 'juan_example_com_ph', 'fb_juancruz', 'FB_ko_bunso', 'fb_com_bunso', 't_me_bunso']]
  ]
  for (const [message, names] of refusals) {
    for (const name of names) assert.match(say(findPseudonymProblem(name)) ?? 'allowed', message, name)
  }
})

test('every offered name is allowed', () => {
  const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true })
  fc.assert(fc.property(fc.infiniteStream(fc.noBias(fc.oneof(chance, fc.nat(999).map(n => n / 1000)))), chances => {
    assert.equal(findPseudonymProblem(offerPseudonym(() => chances.next().value)), null)
  }), { seed: 5, numRuns: 1000 })
})
