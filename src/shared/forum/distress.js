import { toPlainText } from './plainText.js'

// Errs towards showing the crisis line: a false alarm costs a glance, and it never blocks a post.
const PHRASES = [
  'suicid\\w*', 'self ?harm', 'overdose', 'unalive', 'kms', 'hopeless', 'no way out',
  '(?:kill|killing|hurt|hurting|harm|hang|hanging|cut|cutting) my ?self',
  '(?:end|ending|take|taking) (?:my (?:own )?life|it all)', '(?:want to|wanna|thinking of|thinking about) (?:just )?end(?:ing)? (?:it|things|everything)',
  '(?:want to|wanna|wish i could|rather|better to) (?:just )?(?:die|be dead|disappear)',
  'wish i (?:was|were) dead', 'better off (?:dead|without me)',
  '(?:(?:no reason|nothing|dont want|do not want) to|dont wanna) (?:live|be alive|wake up)', 'can(?:no)?t go on',
  '\\w*pa(?:pa)? ?(?:ka){1,2}matay', '\\w*(?:mag|nag)(?:pa){1,2}tiwakal', '(?:mag|nag)(?:bi)?bigti', 'mag(?:la)?laslas', 'mag(?:la)?lason', 'maghikog',
  '(?:gusto|gsto|sana|mabuti|mas ok)(?: \\w+){0,4} (?:mamatay|maglaho|mawala (?:na|ako)|nang? mawala(?! ang| yung)|(?:hin)?di na(?: \\w+)? magising)',
  'mamatay (?:na lang|nalang|na ako|na sana)', 'ayo?(?:ko|aw ko)(?: \\w+){0,2} (?:mabuhay|magising|mabuhi|sa mundo)',
  '(?:tapusin|tatapusin|wakasan|wawakasan|kitilin)(?: \\w+){0,5} (?:buhay|lahat)', '(?:tatalon|tumalon)(?: \\w+){0,4} (?:tulay|building|riles)',
  '(?:saktan|sasaktan|patayin|papatayin)(?: \\w+){0,4} sarili', 'wala na(?:ng)?(?: \\w+){0,2} pag ?asa',
  '(?:pagod|suko) na(?: \\w+){0,2} (?:mabuhay|sa buhay)', 'wala(?:ng| nang| ng| na akong) (?:saysay|dahilan|silbi)(?: \\w+){0,2} (?:buhay|mabuhay)',
  '(?:hindi|hnd|di) ?ko na (?:talaga |po ){0,2}kaya(?! \\w*bayad| \\w*bayaran| \\w*hulog)'
]
const DISTRESS = new RegExp(`\\b(?:${PHRASES.join('|')})\\b`)

/** Whether the text, in English or Filipino, suggests that its writer may be in crisis. */
export const soundsDistressed = text =>
  DISTRESS.test(toPlainText(text).plain.replace(/['’-]/g, '').replace(/[^a-z0-9]+/g, ' '))
