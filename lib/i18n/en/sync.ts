export const sync = {
  title: 'Sync',
  chipHint: 'Opens the sync details',
  state: {
    synced: 'Synced',
    pending: 'Pending {{count}}',
    offline: 'Offline',
    syncing: 'Syncing',
    needsAttention: 'Needs attention',
    updateRequired: 'Update the app',
  },
  summary: {
    synced: 'Everything on this phone is saved in the cloud.',
    pending: 'Your latest changes are saved on this phone and are being sent.',
    syncing: 'Getting your store’s records. You can sell in the meantime.',
    offline:
      'Keep selling. Everything is saved on this phone and is sent when you are back online.',
    needsAttention: 'Some records could not be synced. Everything else syncs as usual.',
    updateRequired:
      'Another phone uses a newer Tillbook. Update this app to receive its changes. You can keep selling, and nothing is lost.',
    accessDenied:
      'You no longer have access to this store. Unsent changes stay on this phone and are sent if the Owner invites you again.',
    signInRequired:
      'Sign in again to sync. Unsent changes stay on this phone and are sent once you do.',
    serverBusy: 'The server is busy. Nothing is lost, and Tillbook tries again in a minute.',
    storageFull: 'This phone could not save what it received. Free up some space, then sync again.',
    unexpected:
      'The last sync did not finish. Nothing is lost, and Tillbook tries again in a minute.',
  },
  lastSync: 'Last synced {{time}}',
  neverSynced: 'Not fully synced yet',
  syncNow: 'Sync now',
  download: {
    preparing: 'Getting ready to download earlier records',
    progress: 'Downloading earlier records: {{received}} of {{total}}',
    paused: 'Download paused at {{received}} of {{total}}. It continues when you are online.',
    hint: 'You can sell now. Stock, debts and reports are incomplete until this ends.',
  },
  attentionTitle: 'Could not be synced',
  waitingTitle: 'Waiting to be sent',
  listTruncated: 'Showing the first {{count}}',
  retry: 'Retry',
  retryAll: 'Retry all',
  dismiss: 'Dismiss',
  entity: {
    store: 'Store settings',
    member: 'Staff member',
    product: 'Product',
    customer: 'Customer',
    expense: 'Expense',
    draft: 'Draft',
    invoice: 'Sale',
    invoiceVoid: 'Voided sale',
    payment: 'Payment',
    refund: 'Refund',
    stockMovement: 'Stock change',
  },
  reason: {
    refused: 'The server refused this five times. It is still saved on this phone.',
    serverError: 'The server failed to save this five times. It is still saved on this phone.',
    idConflict:
      'Another phone already sent a different version. Yours is still saved on this phone.',
    invalid:
      'This came from another phone with details that are not valid, so it is left out of your books.',
    askOwnerToVoid: 'The Owner can void it.',
  },
  voidInvoice: {
    action: 'Void',
    title: 'Void this sale?',
    message:
      'It stays out of revenue and stock, and leaves this list on every phone. If the sale really took place, enter it again.',
    confirm: 'Void sale',
    reason: 'Its details were not valid',
  },
}
