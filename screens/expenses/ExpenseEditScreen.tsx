// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function ExpenseEditScreen() {
  return <Screen title="ExpenseEdit">{null}</Screen>
}
