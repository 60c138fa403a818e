export const bankTransfer = {
  scanToPay: 'Scan to pay by bank transfer',
  codeLabel: 'VietQR code',
  memo: 'Memo: {{memo}}',
  unconfirmed: 'Tillbook cannot confirm that the money arrived. Check your bank app.',
  account: {
    title: 'Bank account',
    explanation:
      'Customers scan a VietQR code with the amount filled in. It appears for transfers and on unpaid receipts.',
    bank: 'Bank',
    chooseBank: 'Choose a bank',
    accountNumber: 'Account number',
    accountName: 'Account holder',
    preview: 'Check your code',
    previewHint: 'Scan it with a bank app and check that it shows your name.',
    saved: 'Bank account saved',
    remove: 'Remove bank account',
    removeTitle: 'Remove this bank account?',
    removeMessage: 'Sales and receipts will no longer show a VietQR code.',
    removeConfirm: 'Remove',
    removed: 'Bank account removed',
    vndOnly: 'VietQR is only for stores that sell in VND.',
  },
}
