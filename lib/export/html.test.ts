import { html, renderDocument } from './html'

test('escapes an interpolated string', () => {
  expect(html`${'<b>"Tea" & co</b>'}`.markup).toBe('&#60;b&#62;&#34;Tea&#34; &#38; co&#60;/b&#62;')
})

test('keeps nested templates as markup', () => {
  expect(html`${['a', 'b'].map((text) => html`<i>${text}</i>`)}`.markup).toBe('<i>a</i><i>b</i>')
})

test('renders 0 and omits false, null and undefined', () => {
  expect(html`${[0, false, null, undefined]}`.markup).toBe('0')
})

test('escapes the document title', () => {
  expect(renderDocument({ title: '</title>', language: 'en', body: html`` })).toContain(
    '<title>&#60;/title&#62;</title>',
  )
})
