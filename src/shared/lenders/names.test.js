import assert from 'node:assert/strict'
import { test } from 'node:test'
import { keysToSearch } from './names.js'

test('a search comes down to the name, however it is asked', () => {
  for (const typed of ['legit po ba si Digido?', 'is Digido a scam', 'www.digido.ph', 'digidoapp', 'Digido lending corp', 'utang ko sa Digido']) {
    assert.equal(keysToSearch(typed).at(-1), 'digido', typed)
  }
})

test('a common word that is part of a name is tried before it is dropped', () => {
  const keys = keysToSearch('legit ba ang Pera Loan app')
  assert.deepEqual(keys.filter(key => ['pera', 'peraloan'].includes(key)), ['peraloan', 'pera'])
})

test('"cash loan" and "pay later" are dropped, but "cash" alone may name another lender', () => {
  for (const typed of ['digido cash loan app', 'Digido quick loan', 'cash loan sa Digido', 'Digido pay later']) {
    assert.equal(keysToSearch(typed).at(-1), 'digido', typed)
  }
  assert.deepEqual(keysToSearch('Tala Cash'), ['talacash'])
})

test('common words alone never come down to the empty key, which lists every lender', () => {
  assert.ok(!keysToSearch('online loan app').includes(''))
})
