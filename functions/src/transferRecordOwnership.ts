// Gives the Owner a product, customer or expense that staff created, so that the rules allow an edit.

import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { defineCallable } from './defineCallable'
import { addSyncedAt, firestore, getStoreCollection } from './documents'
import { assertStoreOwner } from './members'

export const transferRecordOwnership = defineCallable(
  callableInputSchemas.transferRecordOwnership,
  (caller, { storeId, entity, recordId }) =>
    firestore.runTransaction(async (transaction) => {
      await assertStoreOwner(transaction, storeId, caller)
      const record = await transaction.get(getStoreCollection(storeId, entity).doc(recordId))
      // A missing record needs no transfer, because the Owner's write creates it.
      if (!record.exists || record.get('ownerId') === caller.userId) return
      transaction.update(record.ref, addSyncedAt({ ownerId: caller.userId }))
    }),
)
