const SETTLING_MS = 600

/** Scrolls a list whose rows are laid out a few at a time, by repeating the scroll for a moment as the list grows. */
export function createScroller () {
  let list = null
  let height = 0
  let pending = { until: 0 }

  function repeat () {
    if (list && Date.now() < pending.until) pending.scroll()
  }

  function start (scroll) {
    pending = { scroll, until: Date.now() + SETTLING_MS }
    repeat()
  }

  return {
    toRow: index =>
      start(() => index < list.props.data.length && list.scrollToIndex({ index, viewOffset: 8, animated: false })),
    toEnd: () => start(() => list.scrollToOffset({ offset: height, animated: false })),
    listProps: {
      ref (flatList) { list = flatList },
      onContentSizeChange (_, contentHeight) {
        height = contentHeight
        requestAnimationFrame(repeat)
      },
      onScrollToIndexFailed: () => requestAnimationFrame(repeat)
    }
  }
}
