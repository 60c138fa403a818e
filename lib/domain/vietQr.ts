// VietQR bank transfer codes, which are built offline.

import { Banks, QRPay, VietQRStatus, type Bank } from 'vietnam-qr-pay'
import { z } from 'zod'
import { bankAccountSchema, type BankAccount, type Store } from './store'

const MAX_MEMO_LENGTH = 25

export type TransferRequest = {
  payload: string
  bankName: string
  accountNumber: string
  accountName: string
  memo: string
}

/** Accepts an account number as it is printed or pasted: with spaces, dots or hyphens. */
export const bankAccountFormSchema = bankAccountSchema.extend({
  accountNumber: z
    .string()
    .transform((text) => text.normalize('NFKC').replace(/[\s.\p{Pd}\p{Cf}]/gu, ''))
    .pipe(bankAccountSchema.shape.accountNumber),
})

/** Returns one bank for each BIN. Of two names for one BIN, the one that sends transfers is current. */
export function listBanks(): Bank[] {
  const banks = Banks.filter(
    (bank) => !bank.deprecated && bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED,
  )
  return banks.filter(
    (bank) =>
      !banks.some((other) => other.bin === bank.bin && other.vietQRStatus > bank.vietQRStatus),
  )
}

/** Banks accept only unaccented letters, digits and spaces in a memo. */
function toTransferMemo(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .slice(0, MAX_MEMO_LENGTH)
    .trimEnd()
}

/** An `amount` of null lets the payer type it. */
export function buildTransferRequest(
  { bankBin, accountNumber, accountName }: BankAccount,
  amount: number | null,
  memoText: string,
): TransferRequest {
  const memo = toTransferMemo(memoText)
  const payload = QRPay.initVietQR({
    bankBin,
    bankNumber: accountNumber,
    amount: amount?.toString(),
    purpose: memo,
  }).build()
  const bankName = listBanks().find(({ bin }) => bin === bankBin)?.shortName ?? bankBin
  return { payload, bankName, accountNumber, accountName, memo }
}

export function supportsVietQr(store: Store): boolean {
  return store.currency === 'VND'
}

/** Returns null if `store` cannot be paid by VietQR or if `amount` is not positive. */
export function getTransferRequest(
  store: Store,
  amount: number,
  memo: string,
): TransferRequest | null {
  if (!supportsVietQr(store) || !store.bankAccount || amount <= 0) return null
  return buildTransferRequest(store.bankAccount, amount, memo)
}
