import Moderation from './Moderation.jsx'

export const moderationScreens = [{ name: 'Moderation', path: 'moderation', getComponent: () => Moderation }]
