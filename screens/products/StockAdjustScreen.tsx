// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function StockAdjustScreen() {
  return <Screen title="StockAdjust">{null}</Screen>
}
