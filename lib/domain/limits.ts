// Upper bounds shared by the schemas, the commands and the forms.

export const MAX_AMOUNT = 1_000_000_000_000
export const MAX_QTY_THOUSANDTHS = 1_000_000_000
export const MAX_INVOICE_LINES = 1000
export const MAX_PRODUCTS = 20_000
export const MAX_NAME_LENGTH = 120
export const MAX_LINE_NOTE_LENGTH = 100
export const MAX_NOTE_LENGTH = 200
export const MAX_CODE_LENGTH = 64
export const MAX_UNIT_LENGTH = 20
export const MAX_PHONE_LENGTH = 30
export const MAX_TAX_ID_LENGTH = 30
export const PAGE_SIZE = 50
