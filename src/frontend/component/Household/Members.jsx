import { t } from '@lingui/core/macro'
import { mdiAccountOutline, mdiAccountRemoveOutline } from '@mdi/js'
import { useState } from 'react'
import { Button, Card, IconButton, ListRow, Row, Section, Txt } from '../Common/index.js'
import { ApproveDialog, RejectDialog, RemoveDialog } from './Dialogs/MemberDialogs.jsx'

function Request ({ request }) {
  const [answer, setAnswer] = useState()
  const close = () => setAnswer(undefined)
  const { name } = request
  return (
    <Card>
      <Txt variant='strong'>{t`${name} wants to join`}</Txt>
      <Row wrap>
        <Button grow kind='secondary' label={t`Reject ${name}`} onPress={() => setAnswer('reject')}>{t`Reject`}</Button>
        <Button grow label={t`Approve ${name}`} onPress={() => setAnswer('approve')}>{t`Approve`}</Button>
      </Row>
      {answer === 'approve' && <ApproveDialog request={request} onClose={close} />}
      {answer === 'reject' && <RejectDialog request={request} onClose={close} />}
    </Card>
  )
}

export const Requests = ({ requests }) => requests.map(request => <Request key={request.id} request={request} />)

function MemberRow ({ member, membership }) {
  const [isRemoving, setRemoving] = useState(false)
  const { name } = member
  const isMe = member.id === membership.id
  const remove = <IconButton icon={mdiAccountRemoveOutline} label={t`Remove ${name}`} onPress={() => setRemoving(true)} />
  return (
    <>
      <ListRow
        icon={mdiAccountOutline}
        title={isMe ? t`${name} (you)` : name}
        subtitle={member.isStarter && t`In charge of who joins`}
        trailing={membership.isStarter && !isMe && remove}
      />
      {isRemoving && <RemoveDialog member={member} onClose={() => setRemoving(false)} />}
    </>
  )
}

export function Members ({ membership }) {
  return (
    <Section title={t`Members`}>
      <Card flush>
        {membership.members.map(member => <MemberRow key={member.id} member={member} membership={membership} />)}
      </Card>
    </Section>
  )
}
