import { filterBySearchText, normalizeSearchText } from './searchText'

function search(names, query) {
  const items = names.map((name) => ({ name, searchText: normalizeSearchText(name) }))
  return filterBySearchText(items, query).map(({ name }) => name)
}

test.each(['NFC', 'NFD'])('a query without accents finds a name in %s', (form) => {
  const name = 'Cà phê sữa đá'.normalize(form)
  expect(search([name, 'Trà đá'], 'ca phe sua da')).toEqual([name])
})

test('the words of a query match in any order and case', () => {
  expect(search(['Đường trắng', 'Đường nâu'], ' TRANG  duong')).toEqual(['Đường trắng'])
})
