import { pbkdf2 } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

// No count of rounds protects six digits from someone who can read storage; these keep a PIN from being read at a glance
// and still answer at once on a slow phone.
const ROUNDS = 1_000

const hash = (secret, salt) => bytesToHex(pbkdf2(sha256, secret, salt, { c: ROUNDS }))

export const seal = (secret, salt) => ({ salt, hash: hash(secret, salt) })
export const opens = (sealed, secret) => hash(secret, sealed.salt) === sealed.hash
