// Builds the HTML of PDF documents: a template tag that escapes its values, and the A4 page.

import { colors } from '../theme/tokens'

/** Markup that is already safe. Only `html` creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html }

/** `false`, `null` and `undefined` render nothing. */
type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[]

type HtmlDocument = {
  title: string
  /** A BCP 47 language code. */
  language: string
  body: Html
  /** CSS that follows the shared rules. It is not escaped, so it must hold no user text. */
  styles?: string
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup
  if (value === false || value === null || value === undefined) return ''
  if (typeof value === 'object') return value.map(renderValue).join('')
  return escapeHtml(String(value))
}

/** Escapes every interpolated value, except the results of other `html` templates. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    parts.reduce((markup, part, index) => markup + renderValue(values[index - 1]) + part),
  )
}

const DOCUMENT_STYLES = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; }
  body {
    margin: 0;
    color: ${colors.primary};
    font: 12px/16px Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  h1 { margin: 0; font-size: 22px; line-height: 28px; }
  h2 { margin: 24px 0 8px; font-size: 14px; line-height: 20px; break-after: avoid; }
  p { margin: 2px 0; }
  header {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    margin-bottom: 20px;
    padding-bottom: 14px;
    border-bottom: 2px solid ${colors.primary};
  }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  th { background: ${colors.inset}; color: ${colors.secondary}; font-size: 11px; font-weight: 600; overflow-wrap: normal; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total td { border-top: 2px solid ${colors.primary}; border-bottom: 0; font-weight: 700; }
  .secondary { color: ${colors.secondary}; }
  .right { text-align: right; }
`

/**
 * Returns a complete A4 document for `device.files.renderPdf`. It styles `header` (two columns
 * over a rule), `h1`, `h2` and tables, with the classes `number`, `total`, `secondary` and `right`.
 */
export function renderDocument({ title, language, body, styles = '' }: HtmlDocument): string {
  return [
    `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">`,
    `<title>${escapeHtml(title)}</title><style>${DOCUMENT_STYLES}${styles}</style></head>`,
    `<body>${body.markup}</body></html>`,
  ].join('')
}
