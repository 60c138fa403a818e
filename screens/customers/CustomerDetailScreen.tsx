// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function CustomerDetailScreen() {
  return <Screen title="CustomerDetail">{null}</Screen>
}
