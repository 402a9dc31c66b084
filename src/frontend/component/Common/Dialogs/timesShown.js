import { createContext } from 'react'

/** How often the dialog or sheet around a part has appeared, or null outside one. */
export const TimesShown = createContext(null)
