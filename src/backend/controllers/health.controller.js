import { checkWriting } from '../services/health.js'

export async function showHealth (req, res) {
  await checkWriting(req.app.locals.db)
  res.json({ status: 'ok' })
}
