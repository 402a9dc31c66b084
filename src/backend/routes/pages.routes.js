import { showDeletionPage, showPrivacyPage } from '../controllers/pages.controller.js'

export function pageRoutes (app) {
  app.get('/privacy', showPrivacyPage)
  app.get('/delete-account', showDeletionPage)
}
