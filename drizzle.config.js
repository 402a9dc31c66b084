export default { dialect: 'postgresql', schema: './src/backend/db/schema/*.js', out: './drizzle' }
