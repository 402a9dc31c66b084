const AS_IT_STANDS = { strict: true, disableStackTrace: true }

/**
 * Says whether data fits a yup object schema, in half the time: yup spends as long on an optional field
 * that is left out as on one that is filled in. A field that another can make needed must say so with `when`.
 */
export function quickCheckOf (schema) {
  const optional = Object.entries(schema.fields).filter(([, field]) => field.spec.optional && field.deps.length === 0)
  const needed = schema.omit(optional.map(([name]) => name))
  return data => needed.isValidSync(data, AS_IT_STANDS) &&
    optional.every(([name, field]) => data[name] === undefined || field.isValidSync(data[name], AS_IT_STANDS))
}
