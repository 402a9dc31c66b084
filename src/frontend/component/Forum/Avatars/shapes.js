// The few shapes that avatars are made of, as SVG path props on a canvas of 64 by 64.

export const INK = '#2B2D3C'
export const CREAM = '#FFFAF0'

const ellipse = (x, y, width, height) =>
  `M${x - width} ${y}a${width} ${height} 0 1 0 ${2 * width} 0a${width} ${height} 0 1 0 ${-2 * width} 0`

export const area = (fill, d) => ({ fill, d })
export const line = (stroke, strokeWidth, d) => ({
  fill: 'none',
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  d
})
export const oval = (fill, x, y, width, height = width) => area(fill, ellipse(x, y, width, height))
export const dots = (fill, radius, ...centres) =>
  area(fill, centres.map(([x, y]) => ellipse(x, y, radius, radius)).join(''))

/** `count` points spread evenly on a circle, the first at the top. */
export const ring = (x, y, radius, count, turn = 0) => Array.from({ length: count }, (_, index) => {
  const angle = 2 * Math.PI * (index + turn) / count
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)].map(value => Math.round(value * 10) / 10)
})

export function star (fill, x, y, outer, inner, count) {
  const valleys = ring(x, y, inner, count, 0.5)
  return area(fill, `M${ring(x, y, outer, count).map((tip, index) => `${tip}L${valleys[index]}`).join('L')}z`)
}

/** Two eyes, rosy cheeks and a smile, centred on a point. */
export const face = (x, y, spread = 5) => [
  dots('#F58F84', 2, [x - spread - 3, y + 3.5], [x + spread + 3, y + 3.5]),
  dots(INK, 1.7, [x - spread, y], [x + spread, y]),
  line(INK, 1.4, `M${x - 2.5} ${y + 3}q2.5 3 5 0`)
]
