// Apart from pseudonyms.js because only the server needs it, and the look-alike table is large.
import unhomoglyph from 'unhomoglyph'
import { foldText } from '../text.js'

/**
 * Equal for names that a reader could mistake for each other: AteLola, atelola, AteLoIa, Ate_L0la.
 * A capital I looks like l and case does not count, so i and l are one letter here.
 */
export const pseudonymKey = pseudonym =>
  unhomoglyph(foldText(pseudonym)).toLowerCase().replace(/_/g, '').replace(/i/g, 'l').replace(/5/g, 's').replace(/vv/g, 'w')
