import { createObservable } from '../helpers/observable.js'
import { loadThemeChoice, saveThemeChoice } from '../platform/themeChoice'
import { useObservable } from './useObservable.js'

const state = createObservable({ choice: 'system' })

// Without storage the choice simply lasts until the app closes.
const ignore = () => {}

loadThemeChoice().then(choice => choice && state.update({ choice }), ignore)

function setChoice (choice) {
  state.update({ choice })
  saveThemeChoice(choice).catch(ignore)
}

/** `[choice, setChoice]`, where a choice is 'system', 'light' or 'dark'. */
export const useThemeChoice = () => [useObservable(state).choice, setChoice]
