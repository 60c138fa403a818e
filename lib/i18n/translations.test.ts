import { en } from './en'
import { vi } from './vi'

function flatten(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
}

function listPlaceholders(translations) {
  // An English singular may spell out its count.
  const entries = flatten(translations).filter(([key]) => !key.endsWith('_one'))
  return Object.fromEntries(
    entries.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  )
}

test('every English text has a Vietnamese one with the same placeholders', () => {
  expect(listPlaceholders(vi)).toEqual(listPlaceholders(en))
})

test('no Vietnamese text is empty', () => {
  expect(flatten(vi).filter(([, text]) => text.trim() === '')).toEqual([])
})
