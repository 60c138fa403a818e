// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function SalesLogScreen() {
  return <Screen title="SalesLog">{null}</Screen>
}
