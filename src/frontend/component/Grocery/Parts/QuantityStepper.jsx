import { mdiMinus } from '@mdi/js'
import { stepQuantity } from '../../../../shared/grocery/quantity.js'
import { describeAmount } from '../../../../shared/grocery/wording.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { IconButton, Row, Txt } from '../../Common/index.js'

const useStyles = themedStyles(({ colors, radius }) => ({
  stepper: { flexGrow: 1, flexShrink: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  amount: { flexGrow: 1 }
}))

export function QuantityStepper ({ line, onStep }) {
  const styles = useStyles()
  const isLeast = stepQuantity(line, -1) === line.quantity
  return (
    <Row gap='none' style={styles.stepper}>
      <IconButton icon={mdiMinus} label={`Less ${line.name}`} disabled={isLeast} onPress={() => onStep(line, -1)} />
      <Txt variant='strong' centered aria-live='polite' style={styles.amount}>{describeAmount(line)}</Txt>
      <IconButton icon={icons.add} label={`More ${line.name}`} onPress={() => onStep(line, 1)} />
    </Row>
  )
}
