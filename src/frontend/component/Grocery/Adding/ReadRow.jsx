import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../../../theme/sizes.js'
import { Card, Checkbox } from '../../Common/index.js'
import { Reading, SwapReading } from './Reading.jsx'

const styles = StyleSheet.create({ row: { gap: 0, paddingVertical: space.sm, paddingHorizontal: space.md } })

/** One of the rows of `useReadLines`. */
export const ReadRow = memo(function ReadRow ({ id, isSkipped, isSwapped, onChoose, ...reading }) {
  return (
    <Card style={styles.row}>
      <Checkbox checked={!isSkipped} onChange={() => onChoose(id, { isSkipped: !isSkipped })}>
        <Reading {...reading} />
      </Checkbox>
      {reading.other && <SwapReading reading={reading} onSwap={() => onChoose(id, { isSwapped: !isSwapped })} />}
    </Card>
  )
})
