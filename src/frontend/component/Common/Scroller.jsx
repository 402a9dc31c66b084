import { createContext, useContext, useEffect, useImperativeHandle, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { space } from '../../theme/sizes.js'

const NearestScroller = createContext(null)

const styles = StyleSheet.create({ marker: { position: 'absolute', top: 0, bottom: 0 } })

/** The scrolling body of a page, sheet or dialog. */
export function Scroller ({ ref, children, ...props }) {
  const scroller = useRef(null)
  useImperativeHandle(ref, () => scroller.current)
  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps='handled' {...props}>
      <NearestScroller value={scroller}>{children}</NearestScroller>
    </ScrollView>
  )
}

/** To the top, where a rising keyboard cannot cover it. A box too tall to fit shows its end. */
function scrollToBox (scroller, box) {
  box.measureLayout(scroller.getInnerViewRef(), (left, top, width, height) => {
    scroller.getNativeScrollRef()?.measureInWindow((x, y, viewWidth, viewHeight) => {
      const showingStart = top - space.sm
      const showingEnd = top + height + space.sm - viewHeight
      scroller.scrollTo({ y: Math.max(0, showingStart, showingEnd), animated: false })
    })
  })
}

/** Scrolls to the box that it is put in, and again whenever `occasion` changes. */
export function ScrollHere ({ occasion }) {
  const scroller = useContext(NearestScroller)
  const marker = useRef(null)
  useEffect(() => {
    if (!scroller) return
    // A frame later, once whatever came with it has taken its room.
    const frame = requestAnimationFrame(() => marker.current && scrollToBox(scroller.current, marker.current))
    return () => cancelAnimationFrame(frame)
  }, [scroller, occasion])
  return <View ref={marker} collapsable={false} style={styles.marker} />
}
