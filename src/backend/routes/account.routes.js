import { cancelAccountDeletion, requestAccountDeletion, showAccount } from '../controllers/account.controller.js'

export function accountRoutes (app) {
  app.get('/account', showAccount)
  app.post('/account/deletion', requestAccountDeletion)
  app.delete('/account/deletion', cancelAccountDeletion)
}
