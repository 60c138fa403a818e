// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function NewSaleScreen() {
  return <Screen title="NewSale">{null}</Screen>
}
