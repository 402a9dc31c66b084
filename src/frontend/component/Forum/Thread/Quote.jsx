import { t } from '@lingui/core/macro'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Txt } from '../../Common/index.js'
import { nameOf } from '../forumWords.js'

const useStyles = themedStyles(({ colors, space }) => ({
  quote: { paddingVertical: 2, paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.inFill }
}))

export function Quote ({ author, heading = author && nameOf(author), excerpt, lines = 3 }) {
  const styles = useStyles()
  return (
    <View style={styles.quote}>
      {heading ? <Txt variant='label' tone='muted'>{heading}</Txt> : null}
      <Txt variant='small' tone='muted' numberOfLines={lines}>{excerpt ?? t`This quoted reply is not shown any more.`}</Txt>
    </View>
  )
}
