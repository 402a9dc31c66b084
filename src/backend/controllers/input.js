import * as yup from 'yup'
import { findProblems } from '../../shared/records/fields.js'
import { Refusal } from '../errors.js'

export const uuid = () => yup.string().matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'This is not an id.')

/** Returns `input` if it fits the yup schema as it stands, else refuses with the first field at fault. */
export function checked (schema, input = {}) {
  const problems = findProblems(schema, input)
  if (!problems) return input
  const [field, message] = Object.entries(problems)[0]
  throw new Refusal(400, field ? `${field}: ${message}` : 'Send a JSON object.')
}
