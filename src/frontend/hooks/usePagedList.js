import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useApi } from './useApi.js'

const ownId = item => item.id

/** One of the server's `{ items, nextCursor }` lists, as far as it has been read. `fetchFirstPage` gets that page another way. */
export function usePagedList ({ path, params, fetchFirstPage, idOf = ownId, ...options }) {
  const api = useApi()
  const query = useInfiniteQuery({
    queryFn: ({ pageParam: cursor }) =>
      (fetchFirstPage && !cursor ? fetchFirstPage() : api.get(path, { ...params, cursor })),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    getPreviousPageParam: page => page.previousCursor,
    ...options
  })
  const { data, error, isError, isFetching, refetch, hasNextPage, hasPreviousPage } = query

  // Pages can overlap after a live insert, so each item is kept once.
  const items = useMemo(() => {
    const loaded = data?.pages.flatMap(page => page.items) ?? []
    return [...new Map(loaded.map(item => [idOf(item), item])).values()]
  }, [data, idOf])

  return {
    items,
    error,
    isError,
    isFetching,
    refetch,
    firstPage: data?.pages[0],
    isLoaded: Boolean(data),
    isLoading: query.isPending,
    hasMore: hasNextPage,
    hasEarlier: hasPreviousPage,
    loadMore: () => hasNextPage && !isFetching && query.fetchNextPage(),
    loadEarlier: () => query.fetchPreviousPage()
  }
}
