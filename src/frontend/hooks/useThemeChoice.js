import { createObservable } from '../helpers/observable.js'
import { loadPhoneChoice, savePhoneChoice } from '../platform/phoneChoices'
import { useObservable } from './useObservable.js'

const state = createObservable({ choice: 'system' })

loadPhoneChoice('themeChoice').then(choice => choice && state.update({ choice }))

function setChoice (choice) {
  state.update({ choice })
  savePhoneChoice('themeChoice', choice)
}

/** `[choice, setChoice]`, where a choice is 'system', 'light' or 'dark'. */
export const useThemeChoice = () => [useObservable(state).choice, setChoice]
