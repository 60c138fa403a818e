import { auth } from './auth'
import { bankTransfer } from './bankTransfer'
import { catalogImport } from './catalogImport'
import { common } from './common'
import { customers } from './customers'
import { dataExport } from './dataExport'
import { errors } from './errors'
import { expenses } from './expenses'
import { home } from './home'
import { householdTax } from './householdTax'
import { invoices } from './invoices'
import { printing } from './printing'
import { products } from './products'
import { reports } from './reports'
import { sales } from './sales'
import { settings } from './settings'
import { sync } from './sync'
import { validation } from './validation'

export const vi = {
  auth,
  bankTransfer,
  catalogImport,
  common,
  customers,
  dataExport,
  errors,
  expenses,
  home,
  householdTax,
  invoices,
  printing,
  products,
  reports,
  sales,
  settings,
  sync,
  validation,
}
