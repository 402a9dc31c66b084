const AS_IT_STANDS = { strict: true, disableStackTrace: true }

/** Calls the schema's own tests, without the paths, options and callbacks that yup builds to word a refusal. */
function testsOf (schema) {
  const tests = [...Object.values(schema.internalTests), ...schema.tests].filter(Boolean).map(test => test.OPTIONS)
  const context = { schema, resolve: limit => limit, createError: () => false }
  return value => tests.every(({ test, skipAbsent }) => (skipAbsent && value == null) || test.call(context, value, context))
}

/**
 * Says whether data fits a yup schema, several times faster than yup's own validation.
 * A rule that looks at another field must say so with `when`; yup itself runs those, and lists.
 */
export function quickCheckOf (schema) {
  if (schema.deps.length > 0 || schema.innerType) return (value, parent) => schema.isValidSync(value, { ...AS_IT_STANDS, parent })
  const passesTests = testsOf(schema)
  const fields = Object.entries(schema.fields ?? {}).map(([name, field]) => [name, quickCheckOf(field)])
  return value => passesTests(value) && (value == null || fields.every(([name, fits]) => fits(value[name], value)))
}
