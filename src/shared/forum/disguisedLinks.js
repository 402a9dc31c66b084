// Undoes the ways of writing an address so that a reader sees it and a filter does not.

const DOT_WORD = '(?:d\\.?[o0a]\\.?t|tuldok|punto)'
const SHORTENER = '(bit|cutt|goo|is|rb|tinyurl)\\W{0,3}(ly|gl|gd|gy|com)'

// Each step reads what the one before it wrote.
const STEPS = [
  // e x a m p l e . c 0 m
  [/\b[a-z](?: [a-z0-9]\b){2,40}/g, letters => letters.replaceAll(' ', '')],
  [/\bc[.-]?[o0][.-]?m\b/g, 'com'],
  // https : // example, www example
  [/\bh[tx]{2}ps?(?:[ :]{0,3}\/){1,2} ?/g, 'https://'],
  [/\bwww\W{1,3}(?=[a-z0-9])/g, 'www.'],
  // example[.]ph, example (dot) ph, example-dot-ph, example . ph
  [new RegExp(`\\s?[[({</] ?(?:\\.|${DOT_WORD}) ?[\\])}>/]\\s?|(?<=[a-z0-9])[ _'"*-]{1,3}${DOT_WORD}[ _'"*-]{1,3}`, 'g'), '.'],
  [/\b\s{1,2}\. ?\b/g, '.'],
  // "com" is no word, so nearly anything before it stands for a dot: example,com, example*com, exampledotcom
  [new RegExp(`(?<=[a-z0-9])(?: ?(?:${DOT_WORD}|period|point) ?| ?[^a-z0-9\\s]{1,4} ?)(com|xyz)\\b(?! ?shop)`, 'g'), '.$1'],
  // example com ph, bit ly slash abc, example. ph/apply
  [/\b com[ .]ph\b/g, '.com.ph'],
  [/\b (?:slash|\/) ?\b/g, '/'],
  [new RegExp(`\\b${SHORTENER}/`, 'g'), '$1.$2/'],
  [/\b(?:\. (ph|net|org)| (com))\/\b/g, '.$1$2/']
]

/** Plain text with its disguised addresses written out. */
export const withLinksUndisguised = plain => STEPS.reduce((text, [disguise, meant]) => text.replace(disguise, meant), plain)
