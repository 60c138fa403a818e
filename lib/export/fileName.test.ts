import { buildFileName } from './fileName'

test.each([
  ['removes Vietnamese accents', 'Tạp hóa Cô Đào', 'report_Tap-hoa-Co-Dao.pdf'],
  ['removes apostrophes', "Mai's Shop", 'report_Mais-Shop.pdf'],
  ['replaces path separators and reserved characters', '../A/B: "C"?', 'report_A-B-C.pdf'],
  ['omits a part without Latin letters or digits', '茶屋 🍵', 'report.pdf'],
  ['limits the length of a part', 'a'.repeat(120), `report_${'a'.repeat(60)}.pdf`],
])('%s', (_, storeName, expectedName) => {
  expect(buildFileName(['report', storeName], 'pdf')).toBe(expectedName)
})
