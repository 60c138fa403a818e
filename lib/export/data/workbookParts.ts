// The parts of an .xlsx file other than its worksheets.

import { getMinorUnitDigits } from '../../domain/currency'
import { escapeXmlText, MAIN_NAMESPACE, XML_DECLARATION } from './worksheetXml'

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006'
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml'

/** Relative to the `xl` directory. */
export function getWorksheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`
}

function buildRelationships(targets: [type: string, path: string][]): string {
  const elements = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  )
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`
}

function buildContentTypes(worksheetPaths: string[]): string {
  const buildOverride = (path: string, type: string) =>
    `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`
  return [
    `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    buildOverride('workbook.xml', 'sheet.main'),
    buildOverride('styles.xml', 'styles'),
    ...worksheetPaths.map((path) => buildOverride(path, 'worksheet')),
    '</Types>',
  ].join('')
}

function buildWorkbook(sheetNames: string[]): string {
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeXmlText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  )
  return [
    `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">`,
    `<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
  ].join('')
}

/** `cellXfs` is in the order of STYLE_INDEXES. Number format 49 is the built-in Text format. */
function buildStyles(currency: string): string {
  const digits = getMinorUnitDigits(currency)
  const moneyFormat = digits === 0 ? '#,##0' : `#,##0.${'0'.repeat(digits)}`
  const buildFormat = (numberFormatId: number, fontId = 0) =>
    `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`
  const font = '<sz val="11"/><name val="Calibri"/>'
  return [
    `<styleSheet xmlns="${MAIN_NAMESPACE}"><numFmts count="2">`,
    `<numFmt numFmtId="164" formatCode="${moneyFormat}"/>`,
    '<numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd"/></numFmts>',
    `<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>`,
    '<fills count="2"><fill><patternFill patternType="none"/></fill>',
    '<fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    '<cellXfs count="5">',
    buildFormat(0),
    buildFormat(0, 1),
    buildFormat(49),
    buildFormat(164),
    buildFormat(165),
    '</cellXfs>',
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
    '</styleSheet>',
  ].join('')
}

export function buildWorkbookParts(
  sheetNames: string[],
  currency: string,
): { path: string; xml: string }[] {
  const worksheetPaths = sheetNames.map((_, index) => getWorksheetPath(index))
  const xmlByPath = {
    '[Content_Types].xml': buildContentTypes(worksheetPaths),
    '_rels/.rels': buildRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': buildWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ...worksheetPaths.map((path): [string, string] => ['worksheet', path]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': buildStyles(currency),
  }
  return Object.entries(xmlByPath).map(([path, xml]) => ({ path, xml: XML_DECLARATION + xml }))
}
