import { createTestDatabase } from '../support/postgres.js'
import { startTestServer } from '../support/server.js'
import { testSharedPages } from '../support/sharedPageTests.js'

testSharedPages(async () => startTestServer({ databaseUrl: await createTestDatabase() }))
