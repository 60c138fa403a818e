// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function PriorRevenueScreen() {
  return <Screen title="PriorRevenue">{null}</Screen>
}
