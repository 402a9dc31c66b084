import { useState } from 'react'
import { NEEDS_INTERNET } from '../../helpers/apiClient.js'
import { useOnline } from '../../hooks/useOnline.js'
import { icons } from '../../theme/icons.js'
import { Button, Column, List, Notice, QueryState } from '../Common/index.js'

/** Says that what is on screen may be out of date. */
function StaleNotice ({ list }) {
  const isOnline = useOnline()
  if (!list.isLoaded || (isOnline && !list.isError)) return null
  const retry = <Button kind='quiet' busy={list.isFetching} onPress={() => list.refetch()}>Retry</Button>
  return <Notice tone='warning' icon={icons.offline} title={list.error?.message ?? NEEDS_INTERNET} actions={retry} />
}

/** A `usePagedList` that scrolls endlessly and refreshes on a pull, with its loading, failed and `empty` states. */
export function PagedList ({ list, header, empty, onPull, ...props }) {
  const [isPulled, setIsPulled] = useState(false)

  async function pull () {
    setIsPulled(true)
    await Promise.all([list.refetch(), onPull?.()])
    setIsPulled(false)
  }

  return (
    <>
      <StaleNotice list={list} />
      <List
        data={list.items}
        tabIndex={0}
        refreshing={isPulled}
        onRefresh={pull}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={header && <Column>{header}</Column>}
        ListEmptyComponent={<Column grow>{list.isLoaded ? !list.hasMore && empty : <QueryState query={list} />}</Column>}
        ListFooterComponent={list.hasMore ? <Button kind='quiet' busy={list.isFetching} onPress={list.loadMore}>Show more</Button> : null}
        {...props}
      />
    </>
  )
}
