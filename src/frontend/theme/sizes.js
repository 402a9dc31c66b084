import { textSize } from '../platform/textSize'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const radius = { small: 10, card: 16, sheet: 24, pill: 27 }
export const sizes = { touch: 48, icon: 24, column: 480 }

const typeStyle = (size, line, fontWeight) => ({ fontSize: textSize(size), lineHeight: textSize(line), fontWeight })

export const type = {
  figure: typeStyle(32, 40, '700'),
  title: typeStyle(20, 26, '700'),
  heading: typeStyle(17, 23, '700'),
  strong: typeStyle(16, 22, '600'),
  body: typeStyle(16, 22, '400'),
  label: typeStyle(14, 19, '600'),
  small: typeStyle(14, 19, '400'),
  caption: typeStyle(12, 16, '600')
}
