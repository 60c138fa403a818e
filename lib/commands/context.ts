// What every command needs: the database, the acting user, the clock and a source of randomness.

import type { Database } from '../database/database'
import type { GetRandomBytes } from '../domain/randomText'
import type { Role } from '../domain/store'

export type CommandContext = {
  database: Database
  userId: string
  role: Role
  getNow: () => number
  getRandomBytes: GetRandomBytes
}
