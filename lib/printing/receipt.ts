// Lays out the receipt and the test page. Import it lazily, because it loads the glyph atlas.

import type { TFunction } from 'i18next'
import { PAPER_DOTS, type PaperWidth } from '../domain/printerSettings'
import type { Figure, InvoiceDocument } from '../export/invoiceDocument'
import { encodePrintJob } from './escPos'
import type { FontName } from './font/glyphs'
import { drawBlocks, type ReceiptBlock } from './receiptBlocks'

const GAP: ReceiptBlock = { type: 'gap' }
const SOLID_RULE: ReceiptBlock = { type: 'rule' }
const DASHED_RULE: ReceiptBlock = { type: 'rule', isDashed: true }
const ACCENT_SAMPLE = 'Trà sữa, phở bò, bánh ướt'

function centerText(text: string, font?: FontName): ReceiptBlock {
  return { type: 'text', text, font, isCentered: true }
}

function toRow(figure: Figure, font?: FontName): ReceiptBlock {
  return { type: 'row', ...figure, font }
}

function layOutHeader(document: InvoiceDocument): ReceiptBlock[] {
  return [
    centerText(document.storeName, 'large'),
    ...document.storeDetails.map((detail) => centerText(detail)),
    DASHED_RULE,
    centerText(document.title.toUpperCase(), 'bold'),
    centerText(document.number),
    centerText(document.dateTime),
    ...(document.customer ? [GAP, toRow(document.customer)] : []),
  ]
}

function layOutVoidNotice({ voidNotice }: InvoiceDocument): ReceiptBlock[] {
  if (!voidNotice) return []
  return [
    SOLID_RULE,
    centerText(`*** ${voidNotice.title} ***`, 'large'),
    centerText(voidNotice.reason),
  ]
}

function layOutLines({ lines }: InvoiceDocument): ReceiptBlock[] {
  return lines.flatMap((line, index): ReceiptBlock[] => [
    index === 0 ? DASHED_RULE : GAP,
    { type: 'text', text: line.name, font: 'bold' },
    { type: 'text', text: line.note },
    toRow({ label: `${line.quantity} × ${line.unitPrice}`, value: line.lineTotal }),
  ])
}

function layOutTotals({ subtotals, total, payments, amountDue }: InvoiceDocument): ReceiptBlock[] {
  return [
    ...(subtotals.length > 0 ? [DASHED_RULE] : []),
    ...subtotals.map((figure) => toRow(figure)),
    SOLID_RULE,
    toRow(total, 'large'),
    ...payments.map((figure) => toRow(figure)),
    ...(amountDue ? [toRow(amountDue, 'bold')] : []),
  ]
}

function layOutTransfer({ transfer }: InvoiceDocument): ReceiptBlock[] {
  if (!transfer) return []
  return [
    DASHED_RULE,
    centerText(transfer.title, 'bold'),
    { type: 'qrCode', payload: transfer.payload },
    ...transfer.details.map((detail) => centerText(detail)),
  ]
}

export function encodeReceipt(
  document: InvoiceDocument,
  paperMm: PaperWidth,
): Iterable<Uint8Array> {
  const blocks = [
    ...layOutHeader(document),
    ...layOutVoidNotice(document),
    ...layOutLines(document),
    ...layOutTotals(document),
    ...layOutTransfer(document),
    DASHED_RULE,
    ...document.footer.map((text) => centerText(text)),
  ]
  return encodePrintJob(drawBlocks(blocks, PAPER_DOTS[paperMm]))
}

export function encodeTestPage(
  t: TFunction,
  storeName: string,
  paperMm: PaperWidth,
): Iterable<Uint8Array> {
  const blocks = [
    centerText(storeName, 'large'),
    centerText(t('printing.testPage.title'), 'bold'),
    centerText(t('printing.testPage.paper', { paperMm })),
    SOLID_RULE,
    toRow({ label: t('printing.testPage.left'), value: t('printing.testPage.right') }),
    SOLID_RULE,
    centerText(t('printing.testPage.instruction')),
    DASHED_RULE,
    centerText(ACCENT_SAMPLE),
  ]
  return encodePrintJob(drawBlocks(blocks, PAPER_DOTS[paperMm]))
}
