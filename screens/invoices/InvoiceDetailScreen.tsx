// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function InvoiceDetailScreen() {
  return <Screen title="InvoiceDetail">{null}</Screen>
}
