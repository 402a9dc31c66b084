import { testBackups } from '../support/backupTests.js'
import { createTestDatabase } from '../support/postgres.js'

testBackups(async () => ({ DATABASE_URL: await createTestDatabase() }))
