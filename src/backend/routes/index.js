// Each entry adds its routes straight to the app: a nested Router costs every request a turn of the event loop.
import { accountRoutes } from './account.routes.js'
import { signInRoutes, tokenRoutes } from './auth.routes.js'
import { healthRoutes } from './health.routes.js'
import { householdRoutes } from './household.routes.js'
import { lenderRoutes } from './lenders.routes.js'
import { memberRoutes } from './members.routes.js'
import { moderationRoutes } from './moderation.routes.js'
import { replyRoutes } from './replies.routes.js'
import { reportRoutes } from './reports.routes.js'
import { syncRoutes } from './sync.routes.js'
import { threadRoutes } from './threads.routes.js'
import { unlockRoutes } from './unlocks.routes.js'

export const OPEN_ROUTES = [healthRoutes, signInRoutes]

export const SIGNED_IN_ROUTES = [
  syncRoutes,
  householdRoutes,
  threadRoutes,
  replyRoutes,
  memberRoutes,
  reportRoutes,
  moderationRoutes,
  lenderRoutes,
  tokenRoutes,
  accountRoutes,
  unlockRoutes
]
