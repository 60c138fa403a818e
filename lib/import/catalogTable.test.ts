import { strToU8, zipSync } from 'fflate'
import { buildSheetData, buildXlsx, parseCsv } from '../../testing/catalogFiles'
import { readCatalogTable } from './catalogTable'
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from './sheet'

const SHEET_DATA = buildSheetData([
  ['Name', 'Price'],
  ['Tea', 1],
])

function readCsvTable(text: string) {
  return readCatalogTable({ fileName: 'a.csv', fileBytes: strToU8(text) })
}

test.each([
  ['fileTooLarge', 'a.csv', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  [
    'unpackedTooLarge',
    'a.xlsx',
    () => buildXlsx(SHEET_DATA, { 'xl/media/a.bmp': new Uint8Array(MAX_UNPACKED_BYTES) }),
  ],
  ['tooManyRows', 'a.csv', () => strToU8(`Name,Price\n${'Tea,1\n'.repeat(20_001)}`)],
  ['noRows', 'a.csv', () => strToU8('')],
  ['noRows', 'a.csv', () => strToU8('Name,Price\n')],
  ['notUtf8', 'a.csv', () => Buffer.from('Name,Price\nCafé,1', 'latin1')],
  ['notUtf8', 'a.csv', () => Buffer.from('Name,Price\nTea,1', 'utf16le')],
  ['legacyWorkbook', 'a.xls', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  ['damagedWorkbook', 'a.xlsx', () => buildXlsx(SHEET_DATA).slice(0, 300)],
  ['damagedWorkbook', 'a.xlsx', () => buildXlsx('<row><c>')],
  ['unsupportedFormat', 'a.pdf', () => strToU8('%PDF-1.7')],
  ['unsupportedFormat', 'a.ods', () => zipSync({ 'content.xml': strToU8('<a/>') })],
])('names the cause %s for an unusable %s', async (code, fileName, buildBytes) => {
  await expect(readCatalogTable({ fileName, fileBytes: buildBytes() })).rejects.toMatchObject({
    code,
  })
})

test('names the row of an unclosed quotation mark', async () => {
  await expect(readCsvTable('Name,Price\nTea,1\n"Rice,2\nSalt,3')).rejects.toMatchObject({
    code: 'unbalancedQuote',
    details: { rowNumber: 3 },
  })
})

test('returns unknown headers for the user to assign', async () => {
  expect(await readCsvTable('Menu\nWhat,How much\nTea,5000')).toMatchObject({
    headers: ['What', 'How much'],
    rows: [{ rowNumber: 3 }],
  })
})

test('keeps the first row of a file that has no header', async () => {
  expect((await readCsvTable('Tea,5000\nRice,9000')).rows).toHaveLength(2)
})

test('parseCatalogFile rejects a file whose columns are unknown', async () => {
  await expect(parseCsv('What,How much\nTea,5000')).rejects.toMatchObject({
    code: 'columnsNotRecognized',
  })
})
