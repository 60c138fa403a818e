export const auth = {
  signIn: {
    appName: 'Tillbook',
    tagline: 'Sell in seconds.\nYour books keep themselves.',
    benefit: {
      offline: 'Keeps selling without internet',
      debts: 'Knows who owes you, and how much',
      reports: 'Tax reports ready in PDF or Excel',
    },
    action: 'Continue with Google',
    pending: 'Signing in…',
    slow: 'This is taking longer than usual. Try again',
  },
  setup: {
    title: 'Store Setup',
    create: 'Create store',
    currencyHint: 'The currency cannot be changed later.',
    ratesHint: 'Your prices include this tax. Leave 0 if you charge none.',
    priorRevenueHint:
      'It counts towards your tax, under {{category}}. You can change it or split it by category later in Settings.',
  },
  invite: {
    title: 'I work at a shop',
    subtitle: 'Join your employer’s store instead',
    message: 'Ask the Owner to open Settings, then Staff, and invite this e-mail address:',
    check: 'Check for an invite',
    notFound: 'There is no invite for this address yet.',
  },
  preparing: {
    title: 'Getting your store ready',
    message: 'Your products and customers are downloading. You can sell as soon as they are here.',
    offline: 'This phone needs the internet once to download your store. Connect and try again.',
  },
  removed: {
    title: 'You no longer work at {{storeName}}',
    message: 'To come back, ask the Owner to invite {{email}} again.',
    unsynced_one:
      '{{count}} change has not synced. It stays on this phone and syncs when you are invited again.',
    unsynced_other:
      '{{count}} changes have not synced. They stay on this phone and sync when you are invited again.',
    dismiss: 'Set up my own store',
  },
  storeDeleted: {
    title: '{{storeName}} was deleted',
    message:
      'Its Owner deleted the store and all of its records. Continuing removes them from this phone too.',
    unsynced_one: '{{count}} change on this phone did not reach the store before it was deleted.',
    unsynced_other:
      '{{count}} changes on this phone did not reach the store before it was deleted.',
    dismiss: 'Continue',
  },
  failure: {
    title: 'Tillbook had to stop',
    message: 'Everything you saved is still on this phone.',
    restart: 'Restart',
  },
}
