/** A phone's own navigator takes a covered screen out of sight and out of reach. */
export const COVERED_BY_STACK = {}

export const ScreenCover = ({ children }) => children
