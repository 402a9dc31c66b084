import { PixelRatio } from 'react-native'
import { textSize } from '../../../platform/textSize'

/**
 * The words of a wrapping row. Their least width grows with the text, so the figure beside them drops below in good
 * time.
 */
export const wordsColumn = { flexGrow: 1, flexShrink: 1, flexBasis: textSize(120 * PixelRatio.getFontScale()) }
