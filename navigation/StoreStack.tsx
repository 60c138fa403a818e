// The app's one stack, with Home as its hub.

import { NavigationContainer, type InitialState } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { navigationTheme } from '../lib/theme/libraryThemes'
import BankAccountScreen from '../screens/bank/BankAccountScreen'
import CustomerDetailScreen from '../screens/customers/CustomerDetailScreen'
import CustomerEditScreen from '../screens/customers/CustomerEditScreen'
import CustomersScreen from '../screens/customers/CustomersScreen'
import CatalogImportScreen from '../screens/data/CatalogImportScreen'
import DataExportScreen from '../screens/data/DataExportScreen'
import ExpenseEditScreen from '../screens/expenses/ExpenseEditScreen'
import ExpensesScreen from '../screens/expenses/ExpensesScreen'
import HomeScreen from '../screens/home/HomeScreen'
import InvoiceDetailScreen from '../screens/invoices/InvoiceDetailScreen'
import SalesLogScreen from '../screens/invoices/SalesLogScreen'
import PrinterSettingsScreen from '../screens/printer/PrinterSettingsScreen'
import ProductEditScreen from '../screens/products/ProductEditScreen'
import ProductsScreen from '../screens/products/ProductsScreen'
import StockAdjustScreen from '../screens/products/StockAdjustScreen'
import StockHistoryScreen from '../screens/products/StockHistoryScreen'
import ReportsScreen from '../screens/reports/ReportsScreen'
import SavedFilesScreen from '../screens/reports/SavedFilesScreen'
import DraftsScreen from '../screens/sales/DraftsScreen'
import NewSaleScreen from '../screens/sales/NewSaleScreen'
import QuickSaleScreen from '../screens/sales/QuickSaleScreen'
import SettingsScreen from '../screens/settings/SettingsScreen'
import StaffScreen from '../screens/settings/StaffScreen'
import StoreSettingsScreen from '../screens/settings/StoreSettingsScreen'
import SyncScreen from '../screens/sync/SyncScreen'
import PriorRevenueScreen from '../screens/tax/PriorRevenueScreen'
import TaxSettingsScreen from '../screens/tax/TaxSettingsScreen'
import type { StoreStackParams } from './paramList'

const Stack = createNativeStackNavigator<StoreStackParams>()

/** Each screen hosts its own sheets, so they keep its navigation context and leave with it. */
function renderScreenLayout({ children }: { children: ReactElement }) {
  return <Portal.Host>{children}</Portal.Host>
}

export function StoreStack({ initialState }: { initialState?: InitialState }) {
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewSale" component={NewSaleScreen} />
        <Stack.Screen name="QuickSale" component={QuickSaleScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
        <Stack.Screen name="SalesLog" component={SalesLogScreen} />
        <Stack.Screen name="Products" component={ProductsScreen} />
        <Stack.Screen name="ProductEdit" component={ProductEditScreen} />
        <Stack.Screen name="StockAdjust" component={StockAdjustScreen} />
        <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
        <Stack.Screen name="CatalogImport" component={CatalogImportScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen name="Expenses" component={ExpensesScreen} />
        <Stack.Screen name="ExpenseEdit" component={ExpenseEditScreen} />
        <Stack.Screen name="Customers" component={CustomersScreen} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="SavedFiles" component={SavedFilesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="StoreSettings" component={StoreSettingsScreen} />
        <Stack.Screen name="TaxSettings" component={TaxSettingsScreen} />
        <Stack.Screen name="PriorRevenue" component={PriorRevenueScreen} />
        <Stack.Screen name="BankAccount" component={BankAccountScreen} />
        <Stack.Screen name="Staff" component={StaffScreen} />
        <Stack.Screen name="PrinterSettings" component={PrinterSettingsScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
