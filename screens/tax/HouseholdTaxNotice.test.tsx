import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../testing/renderScreen'
import { HOUSEHOLD_FIELDS } from '../../testing/reportFixtures'
import { pressButton } from '../../testing/screenSteps'
import { openTestStore } from '../../testing/testStore'

async function renderHome(today, firstQuarterRevenue) {
  const priorRevenue = { '2027-Q1': { goods: firstQuarterRevenue, food: 0, service: 0 } }
  const getNow = () => Date.parse(`${today}T03:00Z`)
  await renderScreen(
    await openTestStore({ store: { ...HOUSEHOLD_FIELDS, priorRevenue }, getNow }),
    'Home',
  )
}

test('shows the share of the threshold from 80%', async () => {
  await renderHome('2027-03-10', 859_000_000)
  expect(await screen.findByText(/revenue is 85% of the/)).toBeOnTheScreen()
})

test('opens the quarter whose filing is due this month', async () => {
  await renderHome('2027-04-10', 1_200_000_000)
  await pressButton('File form 01/CNKD for Q1 2027 by 30 Apr 2027')
  expect(await screen.findByLabelText('Tax due for Q1 2027 12,700,000 ₫')).toBeOnTheScreen()
})

test('omits a filing that is due in a later month', async () => {
  await renderHome('2027-05-01', 1_200_000_000)
  await screen.findByText(/revenue is above/)
  expect(screen.queryByText(/File form/)).toBeNull()
})
