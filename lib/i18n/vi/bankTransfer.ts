import type { bankTransfer as english } from '../en/bankTransfer'

export const bankTransfer: typeof english = {}
