/** Turns off the library's own axes, scrolling and margins: Plot draws the axes, so that they show before it loads. */
export const BARE_PLOT = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0
}
