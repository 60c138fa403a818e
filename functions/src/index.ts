// The deployed Cloud Functions.

export { createStore } from './createStore'
export { deleteAccount } from './deleteAccount'
export { deleteStore } from './deleteStore'
export { inviteStaff } from './inviteStaff'
export { linkInvitation } from './linkInvitation'
export { removeMember } from './removeMember'
export { transferRecordOwnership } from './transferRecordOwnership'
