const SHOWN_BEFORE = 2
const NEAR_THE_START = 6

/** The number of the first reply to load for a reader who is going to the reply `goal`, or to none. */
export const firstToLoad = goal => (goal > NEAR_THE_START ? goal - SHOWN_BEFORE : 1)
