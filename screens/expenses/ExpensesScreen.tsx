// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function ExpensesScreen() {
  return <Screen title="Expenses">{null}</Screen>
}
