import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { NEEDS_INTERNET } from '../../helpers/apiClient.js'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { useOnline } from '../../hooks/useOnline.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Button, Column, Icon, List, QueryState, Row, Txt } from '../Common/index.js'

export const SLOW_MS = 2000

const useStyles = themedStyles(({ colors, space }) => ({
  strip: { paddingLeft: space.lg, paddingRight: space.sm, backgroundColor: colors.warningSurface }
}))

/** Says that what is on screen may be out of date. */
function StaleStrip ({ list }) {
  const styles = useStyles()
  const isOnline = useOnline()
  if (!list.isLoaded || (isOnline && !list.isError)) return null
  return (
    <Row role='status' style={styles.strip}>
      <Icon icon={icons.offline} size={20} tone='warning' />
      <Txt variant='label' tone='warning' grow>{list.error?.message ?? NEEDS_INTERNET}</Txt>
      <Button kind='quiet' busy={list.isFetching} onPress={() => list.refetch()}>{t`Retry`}</Button>
    </Row>
  )
}

/**
 * A `usePagedList` that scrolls endlessly and refreshes on a pull, with its loading, failed and `empty` states.
 * `footer` follows the last page, and `meanwhile` is there to read while the first is slow or has failed.
 */
export function PagedList ({ list, header, footer, meanwhile, empty, onPull, ...props }) {
  const [isPulled, setIsPulled] = useState(false)
  const showMore = <Button kind='quiet' busy={list.isFetching} onPress={list.loadMore}>{t`Show more`}</Button>
  const isSlow = useHasLasted(!list.isLoaded, SLOW_MS)
  const below = list.isLoaded ? footer : (list.isError || isSlow) && meanwhile
  const ending = below ? <Column>{below}</Column> : null

  async function pull () {
    setIsPulled(true)
    await Promise.all([list.refetch(), onPull?.()])
    setIsPulled(false)
  }

  return (
    <>
      <StaleStrip list={list} />
      <List
        data={list.items}
        tabIndex={0}
        refreshing={isPulled}
        onRefresh={pull}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={header && <Column>{header}</Column>}
        ListEmptyComponent={
          <Column grow={!ending}>{list.isLoaded ? !list.hasMore && empty : <QueryState query={list} />}</Column>
        }
        ListFooterComponent={list.hasMore ? showMore : ending}
        {...props}
      />
    </>
  )
}
