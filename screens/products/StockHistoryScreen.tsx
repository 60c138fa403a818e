// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function StockHistoryScreen() {
  return <Screen title="StockHistory">{null}</Screen>
}
