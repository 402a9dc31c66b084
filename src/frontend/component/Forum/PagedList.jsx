import { useState } from 'react'
import { NEEDS_INTERNET } from '../../helpers/apiClient.js'
import { useOnline } from '../../hooks/useOnline.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Button, Column, Icon, List, QueryState, Row, Txt } from '../Common/index.js'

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
      <Button kind='quiet' busy={list.isFetching} onPress={() => list.refetch()}>Retry</Button>
    </Row>
  )
}

/** A `usePagedList` that scrolls endlessly and refreshes on a pull, with its loading, failed and `empty` states. `footer` follows the last page. */
export function PagedList ({ list, header, footer, empty, onPull, ...props }) {
  const [isPulled, setIsPulled] = useState(false)
  const showMore = <Button kind='quiet' busy={list.isFetching} onPress={list.loadMore}>Show more</Button>
  const ending = list.isLoaded && footer ? <Column>{footer}</Column> : null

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
        ListEmptyComponent={<Column grow>{list.isLoaded ? !list.hasMore && empty : <QueryState query={list} />}</Column>}
        ListFooterComponent={list.hasMore ? showMore : ending}
        {...props}
      />
    </>
  )
}
