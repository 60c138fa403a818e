// PLACEHOLDER
/** A VietQR code with the account's details. Renders nothing if the store has no bank account or amount is 0. */
export function TransferQr(_props: { amount: number; memo: string }) {
  return null
}
