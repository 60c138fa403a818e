import { CODE_RELEASE_TIMEOUT_MS, createHeldCodeFilter } from './heldCodes'

it('reports a code once while it stays in view', () => {
  const filterNewCodes = createHeldCodeFilter()
  const frameTimesMs = Array.from({ length: 100 }, (_, index) => index * 100)
  expect(frameTimesMs.flatMap((nowMs) => filterNewCodes(['A'], nowMs))).toEqual(['A'])
})

it('reports a code again after it was out of view for the timeout', () => {
  const filterNewCodes = createHeldCodeFilter()
  filterNewCodes(['A'], 0)
  expect(filterNewCodes(['A'], CODE_RELEASE_TIMEOUT_MS)).toEqual(['A'])
})

it('reports a second code while the first is held', () => {
  const filterNewCodes = createHeldCodeFilter()
  filterNewCodes(['A'], 0)
  expect(filterNewCodes(['A', 'B'], 100)).toEqual(['B'])
})

it('treats the UPC-A and EAN-13 readings of a barcode as one code', () => {
  expect(createHeldCodeFilter()(['042563008123', '0042563008123'], 0)).toEqual(['042563008123'])
})

it('ignores a blank code', () => {
  expect(createHeldCodeFilter()([' '], 0)).toEqual([])
})
