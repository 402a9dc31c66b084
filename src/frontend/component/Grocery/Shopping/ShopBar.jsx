import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { textSize } from '../../../platform/textSize'
import { themedStyles } from '../../../styles/themedStyles.js'
import { navyTheme } from '../../../theme/themes.js'
import { ThemeContext } from '../../../theme/useTheme.js'
import { Button, Row, Touch, Txt } from '../../Common/index.js'
import { LimitSheet } from '../Dialogs/LimitSheet.jsx'

// The bar is always on screen, so its text grows only so far, or it would leave no room for the list.
const LARGEST_SCALE = 1.3

const capped = (size, line) => ({ fontSize: textSize(size, LARGEST_SCALE), lineHeight: textSize(line, LARGEST_SCALE) })

const useStyles = themedStyles(({ colors, radius, space }) => ({
  bar: {
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.bar
  },
  cell: { flexGrow: 1 },
  label: capped(12, 16),
  value: capped(17, 23)
}))

function Figure ({ label, value, tone = 'text', ...touch }) {
  const styles = useStyles()
  const Box = touch.onPress ? Touch : View
  return (
    <Box style={styles.cell} {...touch}>
      <Txt variant='caption' tone='muted' maxFontSizeMultiplier={LARGEST_SCALE} style={styles.label}>{label}</Txt>
      <Txt variant='heading' tone={tone} maxFontSizeMultiplier={LARGEST_SCALE} style={styles.value}>{value}</Txt>
    </Box>
  )
}

function leftFigure (left, hasLimit) {
  if (left === undefined) return { label: t`Left`, value: t`Set limit`, tone: 'in' }
  if (left < 0) return { label: hasLimit ? t`Over limit` : t`Shortfall`, value: formatMoney(-left), tone: 'danger' }
  return { label: hasLimit ? t`Left` : t`Room left`, value: formatMoney(left), tone: 'in' }
}

/** `left` is what remains once the whole list is bought: of the limit, or without one, of the period's room. */
export function ShopBar ({ list, trip, left, onFinish }) {
  const styles = useStyles()
  const [editingLimit, setEditingLimit] = useState(false)
  const ticked = trip?.items.length ?? 0
  const listed = ticked + list.waiting.length
  return (
    <>
      <Row wrap gap='none' role='group' aria-label={t`Totals`} style={styles.bar}>
        <ThemeContext value={navyTheme}>
          <Figure label={t`This trip`} value={formatMoney(trip?.total ?? 0)} />
          <Figure label={t`Still to buy`} value={formatMoney(list.waitingCost)} />
          <Figure {...leftFigure(left, list.limit !== undefined)} onPress={() => setEditingLimit(true)} />
        </ThemeContext>
      </Row>
      <Row spread>
        <Txt variant='label' tone='muted' grow>{t`${ticked} of ${listed} bought`}</Txt>
        <Button onPress={onFinish}>{t`Finish trip`}</Button>
      </Row>
      {editingLimit && <LimitSheet list={list} onClose={() => setEditingLimit(false)} />}
    </>
  )
}
