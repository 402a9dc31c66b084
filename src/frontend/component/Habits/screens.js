import Habits from './Habits.jsx'

export const habitScreens = [{ name: 'Habits', path: 'habits', getComponent: () => Habits }]
