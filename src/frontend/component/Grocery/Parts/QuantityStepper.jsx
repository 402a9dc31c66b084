import { t } from '@lingui/core/macro'
import { mdiMinus } from '@mdi/js'
import { stepQuantity } from '../../../../shared/grocery/quantity.js'
import { describeAmount } from '../../../../shared/grocery/wording.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { IconButton, Row, Txt } from '../../Common/index.js'

const useStyles = themedStyles(({ colors, radius }) => ({
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card
  },
  amount: { flexGrow: 1 }
}))

export function QuantityStepper ({ line, onStep }) {
  const styles = useStyles()
  const { name } = line
  const isLeast = stepQuantity(line, -1) === line.quantity
  return (
    <Row gap='none' style={styles.stepper}>
      <IconButton icon={mdiMinus} label={t`Less ${name}`} disabled={isLeast} onPress={() => onStep(line, -1)} />
      <Txt variant='strong' centered aria-live='polite' style={styles.amount}>{describeAmount(line)}</Txt>
      <IconButton icon={icons.add} label={t`More ${name}`} onPress={() => onStep(line, 1)} />
    </Row>
  )
}
