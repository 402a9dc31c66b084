import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Icon } from '../Icon.jsx'
import { Column, Row } from '../Layout.jsx'
import { ScrollHere } from '../Scroller.jsx'
import { Txt } from '../Txt.jsx'

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } })

/** The refused save, around the first field that it found fault with. */
export const FirstFaultOf = createContext(undefined)

/** A field's label above it, and its error or hint below. */
export function FieldFrame ({ label, hint, error, children }) {
  const refusal = useContext(FirstFaultOf)
  return (
    <Column gap='xs'>
      {label ? <Txt variant='label' tone='primary' style={styles.inset}>{label}</Txt> : null}
      {children}
      {error
        ? (
          <Row gap='xs' top role='alert' style={styles.inset}>
            <Icon icon={icons.alert} size={18} tone='danger' />
            <Txt variant='small' tone='danger'>{error}</Txt>
          </Row>
          )
        : null}
      {hint && !error ? <Txt variant='small' tone='muted' style={styles.inset}>{hint}</Txt> : null}
      {error && refusal ? <ScrollHere occasion={refusal} /> : null}
    </Column>
  )
}
