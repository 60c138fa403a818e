// The screens of the stack and their parameters.

import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { PeriodType } from '../lib/domain/period'

export type StoreStackParams = {
  Home: undefined
  /** `addProductId` is a product that was just created for this sale. */
  NewSale: { draftId?: string; addProductId?: string } | undefined
  QuickSale: undefined
  Drafts: undefined
  InvoiceDetail: { invoiceId: string; completedFrom?: 'NewSale' | 'QuickSale' }
  SalesLog: { customerId?: string } | undefined
  Products: { isLowStockOnly?: boolean } | undefined
  /** With `returnsToSale`, saving goes back to New Sale and adds the product. */
  ProductEdit:
    { productId?: string; barcode?: string; name?: string; returnsToSale?: boolean } | undefined
  StockAdjust: { productId?: string } | undefined
  StockHistory: { productId: string }
  CatalogImport: undefined
  DataExport: undefined
  /** Shows the month of `date`. */
  Expenses: { date?: string } | undefined
  ExpenseEdit: { expenseId?: string } | undefined
  Customers: undefined
  CustomerDetail: { customerId: string }
  CustomerEdit: { customerId?: string } | undefined
  Reports:
    | { tab?: 'revenue' | 'tax' | 'sales' | 'expenses'; periodType?: PeriodType; date?: string }
    | undefined
  SavedFiles: undefined
  Settings: undefined
  StoreSettings: undefined
  TaxSettings: undefined
  PriorRevenue: { year: number }
  BankAccount: undefined
  Staff: undefined
  PrinterSettings: undefined
  Sync: undefined
}

export type ScreenProps<Name extends keyof StoreStackParams> = NativeStackScreenProps<
  StoreStackParams,
  Name
>

declare global {
  // React Navigation types useNavigation through this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StoreStackParams {}
  }
}
