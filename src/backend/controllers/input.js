import * as yup from 'yup'
import { listProblems } from '../../shared/records/fields.js'
import { Refusal } from '../errors.js'

const NOT_AN_ID = /* i18n */ { id: 'server.notAnId', message: 'This is not an id.' }
const NOT_AN_OBJECT = /* i18n */ { id: 'server.notAnObject', message: 'Send a JSON object.' }

export const uuid = () => yup.string().matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, { message: NOT_AN_ID })

/** Returns `input` if it fits the yup schema as it stands, else refuses with the first field at fault. */
export function checked (schema, input = {}) {
  const [problem] = listProblems(schema, input)
  if (!problem) return input
  const [field, message] = problem
  throw new Refusal(400, field ? message : NOT_AN_OBJECT, field)
}
