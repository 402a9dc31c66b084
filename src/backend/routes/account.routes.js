import { cancelAccountDeletion, requestAccountDeletion, showAccount, showFormerAccount } from '../controllers/account.controller.js'

export function accountRoutes (app) {
  app.get('/account', showAccount)
  app.get('/account/former/:id', showFormerAccount)
  app.post('/account/deletion', requestAccountDeletion)
  app.delete('/account/deletion', cancelAccountDeletion)
}
