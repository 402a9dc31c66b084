import { t } from '@lingui/core/macro'
import { ActivityIndicator } from 'react-native'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { useTheme } from '../../theme/useTheme.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Txt } from './Txt.jsx'

const SLOW_AFTER_MS = 5000

const useStyles = themedStyles(({ colors, space }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card
  }
}))

/** Says what is missing and what to do next. `children` are its buttons. */
export function EmptyState ({ icon, title, message, children }) {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.disc}><Icon icon={icon} size={40} /></View>
      <Txt variant='heading' tone='primary' centered>{title}</Txt>
      {message ? <Txt tone='muted' centered>{message}</Txt> : null}
      {children}
    </View>
  )
}

/** A spinner that says so once the wait grows long. */
export function Loading ({ label = t`Loading` }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const slow = useHasLasted(true, SLOW_AFTER_MS)
  return (
    <View style={styles.state}>
      <ActivityIndicator size='large' color={colors.primary} accessible role='progressbar' aria-label={label} />
      {slow && <Txt tone='muted' centered>{t`This is taking longer than usual.`}</Txt>}
    </View>
  )
}

/** A failed call: the server's own message, or "Needs internet." when it could not be reached. */
export function ErrorState ({ error, onRetry }) {
  const hint = error.unreachable ? t`Your debts, budget and groceries still work without it.` : undefined
  return (
    <EmptyState icon={error.unreachable ? icons.offline : icons.alert} title={error.message} message={hint}>
      {onRetry && <Button kind='secondary' onPress={() => onRetry()}>{t`Retry`}</Button>}
    </EmptyState>
  )
}

/** What stands in for a react-query `query` until it has data. */
export function QueryState ({ query }) {
  return query.isError && !query.isFetching ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />
}
