import { screen } from '@testing-library/react-native'
import { saveDraft, storeCart } from '../../lib/commands/drafts'
import { readDrafts } from '../../lib/database/queries/drafts'
import { buildCart, buildSaleLine } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { completeSaleOnScreen, findCartTotal } from '../../testing/saleScreens'
import { enterText, pressButton } from '../../testing/screenSteps'
import { actAsStaff, openTestStore } from '../../testing/testStore'

function addDraft(context, label) {
  return saveDraft(context, {
    label,
    cart: buildCart({ lines: [buildSaleLine({ unitPrice: 70000 })] }),
  })
}

async function readDraftLabels(context) {
  return (await context.database.read(readDrafts)).map(({ label }) => label)
}

/** Chooses the draft "Table 4" of 70,000 while the cart holds `currentCart`. */
async function chooseDraft(currentCart) {
  const context = await openTestStore()
  await addDraft(context, 'Table 4')
  if (currentCart) await storeCart(context, currentCart)
  await renderScreen(context, 'NewSale')
  await pressButton('Drafts (1)')
  await pressButton(/^Table 4/)
  return context
}

test('saves the cart under its label and empties the cart', async () => {
  const context = await openTestStore()
  await storeCart(context, buildCart())
  await renderScreen(context, 'NewSale')
  await pressButton('Save draft')
  await enterText('Label', ' Table 4 ')
  await pressButton('Save')
  await screen.findByRole('button', { name: 'Complete', disabled: true })
  expect(await readDraftLabels(context)).toEqual(['Table 4'])
})

test('deletes a resumed draft when its sale is completed', async () => {
  const context = await chooseDraft()
  await findCartTotal('70,000')
  await completeSaleOnScreen(context)
  expect(await readDraftLabels(context)).toEqual([])
})

test('updates a resumed draft when it is saved again', async () => {
  const context = await chooseDraft()
  await findCartTotal('70,000')
  await pressButton('Save draft')
  await pressButton('Save')
  await screen.findByText('Draft saved')
  expect(await readDraftLabels(context)).toEqual(['Table 4'])
})

describe('resuming a draft while the cart holds another sale', () => {
  test('can save that sale as a draft', async () => {
    const context = await chooseDraft(buildCart())
    await enterText('Label', 'Table 5')
    await pressButton('Save it as a draft')
    await findCartTotal('70,000')
    expect((await readDraftLabels(context)).sort()).toEqual(['Table 4', 'Table 5'])
  })

  test('can discard that sale', async () => {
    const context = await chooseDraft(buildCart())
    await pressButton('Discard it')
    await findCartTotal('70,000')
    expect(await readDraftLabels(context)).toEqual(['Table 4'])
  })

  test('keeps that sale when the question is closed', async () => {
    await chooseDraft(buildCart())
    await pressButton('Close')
    expect(await findCartTotal('22,000')).toBeOnTheScreen()
  })
})

test('finds a draft by its label without accents', async () => {
  const context = await openTestStore()
  await addDraft(context, 'Bàn 4')
  await addDraft(context, 'Cô Lan')
  await renderScreen(context, 'Drafts')
  await enterText('Search label or item', 'co lan')
  await screen.findByText('Cô Lan')
  expect(screen.queryByText('Bàn 4')).toBeNull()
})

test('shows the empty state after the last draft is discarded', async () => {
  const context = await openTestStore()
  await addDraft(context, 'Table 4')
  await renderScreen(context, 'Drafts')
  await pressButton('Discard Table 4')
  await pressButton('Discard')
  expect(await screen.findByText(/^No drafts/)).toBeOnTheScreen()
})

test('offers no action on the draft of another member', async () => {
  const context = await openTestStore()
  await addDraft(actAsStaff(context), 'Table 4')
  await renderScreen(context, 'Drafts')
  await screen.findByText(/Saved by someone else/)
  expect(screen.queryByRole('button', { name: /Table 4/ })).toBeNull()
})
