import { buildStore } from '../../testing/factories'
import { TEST_BANK_ACCOUNT as bankAccount } from '../../testing/invoiceDocuments'
import {
  bankAccountFormSchema,
  buildTransferRequest,
  getTransferRequest,
  listBanks,
} from './vietQr'

test('builds the payload of the published test vector', () => {
  expect(buildTransferRequest(bankAccount, 10000, 'Chuyen tien').payload).toBe(
    '00020101021238530010A0000007270123000697041601092576788590208QRIBFTTA53037045405100005802VN62150811Chuyen tien630453E6',
  )
})

test.each([
  ['Đức trả nợ', 'Duc tra no'],
  ['Chuyển tiền'.normalize('NFD'), 'Chuyen tien'],
  ['INV-K7MX-000482', 'INV K7MX 000482'],
  ['Nguyễn Thị Hoàng Phương Anh trả nợ', 'Nguyen Thi Hoang Phuong A'],
  ['🧋', ''],
])('reduces the memo %j to %j', (memo, expectedMemo) => {
  expect(buildTransferRequest(bankAccount, 10000, memo).memo).toBe(expectedMemo)
})

test.each([
  ['without a bank account', { bankAccount: null }, 10000],
  ['in another currency', { bankAccount, currency: 'USD' }, 10000],
  ['for an amount of 0', { bankAccount }, 0],
])('offers no transfer %s', (_, store, amount) => {
  expect(getTransferRequest(buildStore(store), amount, 'memo')).toBeNull()
})

test('lists each BIN once', () => {
  const bins = listBanks().map(({ bin }) => bin)
  expect(bins).toEqual([...new Set(bins)].filter((bin) => /^\d{6}$/.test(bin)))
})

test.each([' 0257 678 859 ', '0257.678.859', '0257-678-859', '\u202a0257678859\u202c'])(
  'reads the account number %j as its digits',
  (accountNumber) => {
    const account = bankAccountFormSchema.parse({ ...bankAccount, accountNumber })
    expect(account.accountNumber).toBe('0257678859')
  },
)

test.each(['', '12/34', '1'.repeat(20)])('rejects the account number %j', (accountNumber) => {
  const { error } = bankAccountFormSchema.safeParse({ ...bankAccount, accountNumber })
  expect(error?.issues[0].message).toBe('accountNumberInvalid')
})
