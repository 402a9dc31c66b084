import { t } from '@lingui/core/macro'
import { useDeferredValue, useMemo } from 'react'
import { CONTACT_MESSAGE, findContactDetails, removeSpans } from '../../../../shared/forum/contactDetails.js'
import { findRealName } from '../../../../shared/forum/realName.js'
import { useRealNames } from '../../../hooks/useForumProfile.js'
import { Text } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Button, Column, Row, TextField, Txt } from '../../Common/index.js'

const CONTEXT = 24
const SHOW_COUNT_FROM = 0.8

const useStyles = themedStyles(({ colors, radius, space }) => ({
  box: { padding: space.md, paddingBottom: 0, borderRadius: radius.card },
  danger: { backgroundColor: colors.dangerSurface },
  warning: { backgroundColor: colors.warningSurface },
  match: { fontWeight: '700', textDecorationLine: 'underline' }
}))

const onOneLine = words => words.replace(/\s+/g, ' ')

/** Points at the first of `spans` among its neighbouring words, and offers to take them all out. */
function Finding ({ tone, advice, text, spans, onRemove }) {
  const styles = useStyles()
  const [{ start, end }] = spans
  const count = spans.length
  const lead = onOneLine(text.slice(Math.max(0, start - CONTEXT), start))
  const tail = onOneLine(text.slice(end, end + CONTEXT))
  const before = start > CONTEXT ? lead.replace(/^\S*/, '…') : lead
  const after = end + CONTEXT < text.length ? tail.replace(/\S*$/, '…') : tail
  return (
    <Column gap='xs' aria-live='polite' style={[styles.box, styles[tone]]}>
      <Txt variant='label' tone={tone}>{advice}</Txt>
      <Txt variant='small' numberOfLines={4}>
        {before}
        <Text testID='match' style={styles.match}>{text.slice(start, end)}</Text>
        {after}
      </Txt>
      <Row><Button kind='quiet' onPress={onRemove}>{count > 1 ? t`Remove all ${count}` : t`Remove it`}</Button></Row>
    </Column>
  )
}

/** The gravest thing that `text` gives away, or undefined. Only `danger` blocks the post. */
function findExposure (text, realNames) {
  const { sure, possible } = findContactDetails(text)
  return [
    { tone: 'danger', advice: t`Collectors and scammers could use this.`, spans: sure },
    { tone: 'warning', advice: t`This looks like your real name.`, spans: findRealName(text, realNames) },
    { tone: 'warning', advice: t`If this leads to you or someone you know, remove it.`, spans: possible }
  ].find(({ spans }) => spans.length > 0)
}

/** A field for words that strangers will read. While it is typed in, it looks for contact details and the member's real name. */
export function GuardedField ({ value, onChange, error, longest, ...field }) {
  const realNames = useRealNames()
  const typed = useDeferredValue(value)
  const checked = typed.length > longest ? '' : typed
  const exposure = useMemo(() => findExposure(checked, realNames), [checked, realNames])

  const { length } = value
  const count = length > longest * SHOW_COUNT_FROM && t`${length} of ${longest} characters`
  const liveError = length > longest
    ? t`Too long: ${length} of ${longest} characters.`
    : exposure?.tone === 'danger' && CONTACT_MESSAGE
  const removeExposure = () => onChange(removeSpans(value, findExposure(value, realNames)?.spans ?? []))

  return (
    <Column>
      <TextField value={value} onChange={onChange} hint={count} error={liveError || error} {...field} />
      {exposure && <Finding {...exposure} text={checked} onRemove={removeExposure} />}
    </Column>
  )
}
