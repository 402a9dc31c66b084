import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { LANGUAGES } from '../../../locales/languages.js'
import { chooseLanguage, useLanguage } from '../../hooks/useLanguage.js'
import { ChoiceField } from './Fields/ChoiceField.jsx'

const OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }))

export function LanguageChoice () {
  const language = useLanguage()
  const [failed, setFailed] = useState(false)
  return (
    <ChoiceField
      label={t`Language`}
      options={OPTIONS}
      value={language}
      error={failed && t`Needs internet.`}
      onChange={chosen => chooseLanguage(chosen).catch(() => setFailed(true))}
    />
  )
}
