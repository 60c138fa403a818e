// The printer settings of one device. They are never synced.

export const PAPER_WIDTHS = [58, 80] as const

export type PaperWidth = (typeof PAPER_WIDTHS)[number]

export type PrinterSettings = {
  printer: { deviceId: string; name: string } | null
  paperMm: PaperWidth
  printsAfterSale: boolean
}

/** The printable width of each paper, at 203 dpi. */
export const PAPER_DOTS: Record<PaperWidth, number> = { 58: 384, 80: 576 }
