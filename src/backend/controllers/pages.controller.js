import { deletionPage } from '../pages/deletionPage.js'
import { privacyPage } from '../pages/privacyPage.js'

export function showPrivacyPage (req, res) {
  res.send(privacyPage(req.app.locals.config))
}

export function showDeletionPage (req, res) {
  res.send(deletionPage(req.app.locals.config))
}
