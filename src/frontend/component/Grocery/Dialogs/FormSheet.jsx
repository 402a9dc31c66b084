import { Button, FormProblems, Sheet } from '../../Common/index.js'

/** A `useForm` in a sheet, with Save under the thumb. */
export function FormSheet ({ form, ...sheet }) {
  return <Sheet footer={<><FormProblems form={form} /><Button onPress={form.submit}>Save</Button></>} {...sheet} />
}
