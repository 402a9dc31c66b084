import { msg, plural, t } from '@lingui/core/macro'
import { mdiAccountCircleOutline, mdiFileEditOutline, mdiGavel, mdiRefresh } from '@mdi/js'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { GUIDES, searchGuides } from '../../../shared/guides/index.js'
import { say } from '../../../shared/words.js'
import { useDebounced } from '../../hooks/useDebounced.js'
import { useForumBadge } from '../../hooks/useForumBadge.js'
import { draftName, useDraftList, useWaitingDraft } from '../../hooks/useForumDraft.js'
import { useForumProfile, useReadsFirst } from '../../hooks/useForumProfile.js'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { useOnline } from '../../hooks/useOnline.js'
import { useThreadActions, useThreads } from '../../hooks/useThreads.js'
import { icons } from '../../theme/icons.js'
import {
  Card, Chip, Choices, Column, FilterSheet, IconButton, Loading, More, Row, Screen, Txt, goTo, useHeaderSearch
} from '../Common/index.js'
import { GuideLinks } from '../Help/GuideLinks.jsx'
import { CATEGORY_FILTERS, VIEWS } from './forumChoices.js'
import { Join } from './Member/Join.jsx'
import { Notices } from './Member/Notices.jsx'
import { PagedList, SLOW_MS } from './PagedList.jsx'
import { renderThread } from './ThreadRow.jsx'

const [DEFAULT_VIEW] = VIEWS
const FILTER_GROUPS = [{ name: 'view', label: msg`Show`, options: VIEWS }]
const NOTHING_FOUND = [msg`No threads found.`, msg`Try fewer words, or start a thread and ask.`]
const LONGEST_SEARCH = 100
const FEW_THREADS = 10

/** Short, so that the guides under it are in view. */
function NoThreads ({ words: [title, message] }) {
  return (
    <Card>
      <Txt variant='heading' tone='primary'>{title}</Txt>
      <Txt variant='small' tone='muted'>{message}</Txt>
    </Card>
  )
}

/** Whatever waits for me: the queue, my drafts, joining, and a view to leave. */
function Shortcuts ({ view, onLeaveView }) {
  const { queue } = useForumBadge()
  const drafts = useDraftList().length
  const { member, isKnown } = useForumProfile()
  const shown = say(view.label)
  const chips = [
    queue > 0 && (
      <Chip key='queue' icon={mdiGavel} onPress={() => goTo('Moderation')}>
        {plural(queue, { 1: '# post to review', other: '# posts to review' })}
      </Chip>
    ),
    drafts > 0 && (
      <Chip key='drafts' icon={mdiFileEditOutline} onPress={() => goTo('ForumDrafts')}>
        {plural(drafts, { 1: '# draft', other: '# drafts' })}
      </Chip>
    ),
    isKnown && !member && (
      <Chip key='join' icon={mdiAccountCircleOutline} onPress={() => goTo('ForumProfile')}>{t`Join to ask or reply`}</Chip>
    ),
    view !== DEFAULT_VIEW && (
      <Chip key='view' icon={icons.close} label={t`Stop showing ${shown}`} onPress={onLeaveView}>
        {t`Showing ${shown}`}
      </Chip>
    )
  ].filter(Boolean)
  return chips.length > 0 && <Row wrap gap='xs'>{chips}</Row>
}

function Threads () {
  const [filters, setFilters] = useState({ view: DEFAULT_VIEW.value })
  const [isFiltering, setIsFiltering] = useState(false)
  const search = useHeaderSearch(t`Search the forum`)
  const q = useDebounced(search.text.trim().slice(0, LONGEST_SEARCH))
  const threads = useThreads({ ...filters, q })
  const isOnline = useOnline()
  const { suspension } = useForumProfile()
  const { recountUnread } = useThreadActions()
  const hasDraft = useWaitingDraft(draftName('thread'), { posts: threads.items, isClosed: useIsFocused() })

  const { category } = filters
  const view = VIEWS.find(({ value }) => value === filters.view)
  const allGuides = !q && <GuideLinks guides={GUIDES} />
  const isQuiet = view === DEFAULT_VIEW && threads.items.length < FEW_THREADS
  const isCutOff = threads.isLoaded && (!isOnline || threads.isError)
  const refresh = () => Promise.all([threads.refetch(), recountUnread()])

  const header = (
    <>
      {search.field}
      <Notices />
      <Row gap='none'>
        <Column grow>
          <Choices
            scroll
            label={t`Category`}
            options={CATEGORY_FILTERS}
            value={category}
            onChange={category => setFilters({ ...filters, category })}
          />
        </Column>
        <IconButton icon={mdiRefresh} label={t`Refresh`} disabled={threads.isFetching} onPress={refresh} />
      </Row>
      <Shortcuts view={view} onLeaveView={() => setFilters({ ...filters, view: DEFAULT_VIEW.value })} />
      {q !== '' && <GuideLinks guides={searchGuides(q)} />}
      {isCutOff && !isQuiet && !q && <More label={t`Guides that work without internet`}>{allGuides}</More>}
    </>
  )

  const actions = (
    <>
      {search.button}
      <IconButton icon={icons.filter} label={t`Sort and filter`} onPress={() => setIsFiltering(true)} />
      <IconButton icon={mdiAccountCircleOutline} label={t`My forum profile`} onPress={() => goTo('ForumProfile')} />
    </>
  )
  const add = !suspension && {
    icon: icons.edit,
    label: hasDraft ? t`Continue your draft` : t`Start a thread`,
    onPress: () => goTo('ThreadForm', category && { category })
  }

  return (
    <Screen title={t`Forum`} scroll={false} actions={actions} add={add}>
      <PagedList
        list={threads}
        renderItem={renderThread}
        initialNumToRender={3}
        header={header}
        footer={isQuiet && allGuides}
        meanwhile={allGuides}
        onPull={recountUnread}
        empty={<NoThreads words={q ? NOTHING_FOUND : view.empty} />}
      />
      {isFiltering && (
        <FilterSheet groups={FILTER_GROUPS} values={filters} onChange={setFilters} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  )
}

/** The first visit asks for a name. If the server is slow to say whether one is needed, the guides are there to read. */
export default function Forum () {
  const { query, member, isKnown } = useForumProfile()
  const [readsFirst, setReadsFirst] = useReadsFirst()
  const isSlow = useHasLasted(!isKnown, SLOW_MS) || query.isFetched
  if (member || readsFirst || (!isKnown && isSlow)) return <Threads />
  if (!isKnown) return <Screen title={t`Forum`}><Loading /></Screen>
  return <Join title={t`Forum`} onReadFirst={() => setReadsFirst(true)} />
}
