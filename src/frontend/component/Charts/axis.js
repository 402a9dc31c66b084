const SECTIONS = 4
const ROUND_STEPS = [1, 2, 2.5, 5, 10]
const ONE_PESO = 100
const UNITS = [[1e11, 'B'], [1e8, 'M'], [1e5, 'k'], [ONE_PESO, '']]

export const PLOT_HEIGHT = 152

/** A scale of round steps that holds zero and every value: `{ least, most, step, ticks, yOf }`. */
export function scaleOf (series) {
  const values = series.flatMap(({ values }) => values.filter(value => value != null))
  const lowest = Math.min(0, ...values)
  const highest = Math.max(0, ...values)
  const roughStep = Math.max((highest - lowest) / SECTIONS, ONE_PESO)
  const magnitude = 10 ** Math.floor(Math.log10(roughStep))
  const step = magnitude * ROUND_STEPS.find(round => round * magnitude >= roughStep)
  const least = Math.floor(lowest / step) * step
  const most = Math.max(Math.ceil(highest / step), 1) * step
  return {
    least,
    most,
    step,
    ticks: Array.from({ length: Math.round((most - least) / step) + 1 }, (_, index) => least + index * step),
    yOf: value => PLOT_HEIGHT * (most - value) / (most - least)
  }
}

/** Centavos as an axis shows them: ₱500, ₱7.5k, −₱2M. */
export function formatTick (centavos) {
  const size = Math.abs(centavos)
  const [unit, suffix] = UNITS.find(([unit]) => size >= unit) ?? [ONE_PESO, '']
  return `${centavos < 0 ? '−' : ''}₱${Number((size / unit).toFixed(2))}${suffix}`
}

/** Evenly spaced indexes out of `count`, no more than `most` of them. */
export function spacedIndexes (count, most) {
  const stride = Math.max(1, Math.ceil(count / most))
  return Array.from({ length: Math.ceil(count / stride) }, (_, index) => index * stride)
}
