// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function QuickSaleScreen() {
  return <Screen title="QuickSale">{null}</Screen>
}
