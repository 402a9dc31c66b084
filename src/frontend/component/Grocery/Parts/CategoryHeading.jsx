import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { CATEGORY_LABELS } from '../../../../shared/grocery/categories.js'
import { formatMoney } from '../../../../shared/money.js'
import { space } from '../../../theme/sizes.js'
import { Icon, Row, Txt } from '../../Common/index.js'
import { CATEGORY_ICONS } from '../categoryIcons.js'

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
  total: { marginLeft: 'auto' }
})

export const CategoryHeading = memo(function CategoryHeading ({ category, total }) {
  const label = CATEGORY_LABELS[category]
  return (
    <Row wrap accessible role='heading' aria-level={2} aria-label={`${label}, ${formatMoney(total)}`} style={styles.heading}>
      <Icon icon={CATEGORY_ICONS[category]} size={20} />
      <Txt variant='heading' tone='primary'>{label}</Txt>
      <Txt variant='strong' tone='primary' style={styles.total}>{formatMoney(total)}</Txt>
    </Row>
  )
})
