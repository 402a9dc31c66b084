import { timestamp } from 'drizzle-orm/pg-core'

export const instant = name => timestamp(name, { withTimezone: true })
