import { useState } from 'react'
import { ImportPreview } from './ImportPreview.jsx'
import { ImportSource } from './ImportSource.jsx'

/** Moving in from a spreadsheet: first the cells, then a preview of the debts that they hold. */
export default function DebtImport () {
  const [pasted, setPasted] = useState('')
  const [table, setTable] = useState()
  return table
    ? <ImportPreview table={table} onStartOver={() => setTable(undefined)} />
    : <ImportSource pasted={pasted} onPaste={setPasted} onRead={setTable} />
}
