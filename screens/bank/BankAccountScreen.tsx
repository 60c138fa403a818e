// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function BankAccountScreen() {
  return <Screen title="BankAccount">{null}</Screen>
}
