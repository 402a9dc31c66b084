import { mdiAccountCircleOutline, mdiForumOutline, mdiRefresh } from '@mdi/js'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useDebounced } from '../../hooks/useDebounced.js'
import { useWaitingDraft } from '../../hooks/useForumDraft.js'
import { useForumLive } from '../../hooks/useForumLive.js'
import { useForumProfile } from '../../hooks/useForumProfile.js'
import { useThreadActions, useThreads } from '../../hooks/useThreads.js'
import { icons } from '../../theme/icons.js'
import { Button, Chip, Choices, Column, EmptyState, FilterSheet, IconButton, Row, Screen, SearchField, goTo } from '../Common/index.js'
import { CATEGORY_FILTERS, VIEWS } from './forumChoices.js'
import { MembersOnly } from './Member/MembersOnly.jsx'
import { Notices } from './Member/Notices.jsx'
import { PagedList } from './PagedList.jsx'
import { renderThread } from './ThreadRow.jsx'

const [DEFAULT_VIEW] = VIEWS
const FILTER_GROUPS = [{ name: 'view', label: 'Show', options: VIEWS }]
const NOTHING_FOUND = ['Nothing found.', 'Try fewer words, or start a thread and ask.']
const LONGEST_SEARCH = 100

function WriteButton ({ category, threads }) {
  const isWaiting = useWaitingDraft('thread', { posts: threads, isClosed: useIsFocused() })
  return <Button icon={icons.edit} onPress={() => goTo('ThreadForm', category && { category })}>{isWaiting ? 'Continue your draft' : 'Start a thread'}</Button>
}

function Threads () {
  const [filters, setFilters] = useState({ view: DEFAULT_VIEW.value })
  const [search, setSearch] = useState('')
  const [isFiltering, setIsFiltering] = useState(false)
  const q = useDebounced(search.trim())
  const threads = useThreads({ ...filters, q })
  const { suspension } = useForumProfile()
  const { recountUnread } = useThreadActions()
  useForumLive()

  const view = VIEWS.find(({ value }) => value === filters.view)
  const [emptyTitle, emptyMessage] = q ? NOTHING_FOUND : view.empty

  const header = (
    <>
      <Notices />
      <Row gap='xs'>
        <Column grow><SearchField label='Search the forum' placeholder='Search' value={search} onChange={setSearch} maxLength={LONGEST_SEARCH} /></Column>
        <IconButton icon={icons.filter} label='Sort and filter' onPress={() => setIsFiltering(true)} />
      </Row>
      <Choices scroll label='Category' options={CATEGORY_FILTERS} value={filters.category} onChange={category => setFilters({ ...filters, category })} />
      {view !== DEFAULT_VIEW && (
        <Row>
          <Chip icon={icons.close} label={`Stop showing ${view.label}`} onPress={() => setFilters({ ...filters, view: DEFAULT_VIEW.value })}>Showing {view.label}</Chip>
        </Row>
      )}
    </>
  )

  const actions = (
    <>
      <IconButton icon={mdiRefresh} label='Refresh' disabled={threads.isFetching} onPress={() => Promise.all([threads.refetch(), recountUnread()])} />
      <IconButton icon={mdiAccountCircleOutline} label='My forum profile' onPress={() => goTo('ForumProfile')} />
    </>
  )

  return (
    <Screen title='Forum' scroll={false} actions={actions} footer={!suspension && <WriteButton category={filters.category} threads={threads.items} />}>
      <PagedList
        list={threads}
        renderItem={renderThread}
        initialNumToRender={3}
        header={header}
        onPull={recountUnread}
        empty={<EmptyState icon={mdiForumOutline} title={emptyTitle} message={emptyMessage} />}
      />
      {isFiltering && <FilterSheet groups={FILTER_GROUPS} values={filters} onChange={setFilters} onClose={() => setIsFiltering(false)} />}
    </Screen>
  )
}

export default function Forum () {
  return <MembersOnly title='Forum'><Threads /></MembersOnly>
}
