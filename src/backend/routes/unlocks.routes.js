import { createUnlock, listUnlocks, markUnlockUsed } from '../controllers/unlocks.controller.js'

export function unlockRoutes (app) {
  app.get('/unlocks', listUnlocks)
  app.post('/unlocks', createUnlock)
  app.post('/unlocks/:id/use', markUnlockUsed)
}
