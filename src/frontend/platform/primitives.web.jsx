// react-native-web's View and Text each run a dozen hooks for gestures, layout and refs, and read over a hundred props.
// These are plain elements with the same styles. Their defaults, the classes `view` and `text`, are in index.html.
import { StyleSheet } from 'react-native'

const styles = StyleSheet.create({ clamped: { display: '-webkit-box', WebkitBoxOrient: 'vertical', maxWidth: '100%', overflow: 'clip' } })

export function View ({ style, testID, accessible, ...element }) {
  const [classes, inline] = StyleSheet([style])
  const Element = element.role === 'button' ? 'button' : 'div'
  return <Element className={`view ${classes}`} style={inline} data-testid={testID} {...element} />
}

export function Text ({ style, testID, numberOfLines, selectable, allowFontScaling, maxFontSizeMultiplier, ...element }) {
  const [classes, inline] = StyleSheet([style, numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }]])
  return <span className={`text ${classes}`} style={inline} data-testid={testID} {...element} />
}
