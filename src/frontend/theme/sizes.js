import { textSize } from '../platform/textSize'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const radius = { small: 10, card: 16, sheet: 24, pill: 27 }
export const sizes = { touch: 48, icon: 24, column: 480, roomForAdd: 76 }

/** Type that is already large grows less with the reader's setting, so that a figure never breaks in two. */
export const largestScale = { figure: 1.15, title: 1.4 }

const typeStyle = (size, line, fontWeight, scale) => ({ fontSize: textSize(size, scale), lineHeight: textSize(line, scale), fontWeight })

export const type = {
  figure: typeStyle(32, 40, '700', largestScale.figure),
  title: typeStyle(20, 26, '700', largestScale.title),
  heading: typeStyle(17, 23, '700'),
  strong: typeStyle(16, 22, '600'),
  body: typeStyle(16, 22, '400'),
  label: typeStyle(14, 19, '600'),
  small: typeStyle(14, 19, '400'),
  caption: typeStyle(12, 16, '600')
}
