export const settings = {
  title: 'Settings',
  storeSection: 'Store',
  deviceSection: 'This phone',
  account: 'Account',
  bankAccount: 'Bank account',
  bankAccountHint: 'Show customers a transfer QR code',
  exportData: 'Export all data',
  exportDataHint: 'Your records as spreadsheets',
  printer: 'Printer',
  sync: 'Sync',
  language: 'Language',
  store: {
    title: 'Store details',
    name: 'Store name',
    taxId: 'Tax ID',
    address: 'Address',
    phone: 'Phone',
    category: 'Business category',
    currency: 'Currency',
    currencyHint: 'Fixed when the store was created.',
    invoicePrefix: 'Invoice prefix',
    invoicePrefixHint: 'Starts each new invoice number.',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides which day a new sale belongs to.',
  },
  tax: {
    title: 'Tax',
    method: 'How do you pay tax?',
    methodHint: 'A change applies to {{year}} and later years. Past invoices stay as they are.',
    vietnamHousehold: {
      title: 'Household business',
      description:
        'You pay a share of your revenue, and nothing up to 1 billion ₫ a year. Receipts show no tax.',
    },
    includedInPrice: {
      title: 'Tax is included in my prices',
      description: 'You set a rate for each category. Receipts show the tax in each sale.',
    },
    expectsAboveThreshold: 'I expect more than 1 billion ₫ in {{year}}',
    expectsAboveThresholdHint: 'Then you file every quarter from the first one.',
    rates: 'Tax rates',
    ratesHint: 'Your prices include this tax. A new rate applies to later sales only.',
  },
  priorRevenue: {
    title: '{{year}} revenue',
    explanation:
      'Enter only sales that are not in Tillbook. They count towards your tax and get their own row in your books.',
  },
  staff: {
    title: 'Staff',
    hint: 'Invite people to sell with you',
    permissions:
      'Staff sell, take payments and receive stock. They cannot void, change settings or export.',
    empty: 'No staff yet – invite someone to sell with you',
    invite: 'Invite staff',
    confirmInvite: 'Invite',
    email: 'E-mail',
    emailHint: 'Their Google account. No message is sent: ask them to sign in to Tillbook with it.',
    needsNetwork: 'Inviting needs an internet connection.',
    active: 'Active',
    invited: 'Invited – joins at their next sign-in',
    keep: 'Keep',
    cancelInvite: {
      title: 'Cancel this invite?',
      message: '{{email}} will not be able to join.',
      action: 'Cancel invite',
    },
    remove: {
      title: 'Remove from staff?',
      message:
        '{{email}} loses access to the store. Their synced sales stay in your books. Ask them to sync first, or their latest sales will wait on their phone.',
      action: 'Remove',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You need the internet to sign in again.',
    unsynced_one:
      '{{count}} change has not synced yet. It stays on this phone and syncs when you sign in again.',
    unsynced_other:
      '{{count}} changes have not synced yet. They stay on this phone and sync when you sign in again.',
  },
  leave: {
    action: 'Leave store',
    title: 'Leave {{name}}?',
    message:
      'Your sales stay in the store’s books. You can come back only if the Owner invites you again.',
  },
  deleteStore: {
    action: 'Delete store',
    title: 'Delete this store?',
    message:
      'Every invoice, product, customer and expense is deleted for everyone, for good. Export your data first if you need it for tax.',
    hint: 'Type “{{name}}” to confirm.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your Tillbook account is deleted for good. Sales you made as staff stay in that store’s books.',
  },
}
