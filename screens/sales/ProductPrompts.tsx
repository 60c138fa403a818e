// The questions that adding a product can raise: which product a code means, and at what price.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { OptionSheet } from '../../components/OptionSheet'
import { Sheet } from '../../components/Sheet'
import type { Product } from '../../lib/domain/product'
import { createPriceFormSchema } from '../../lib/domain/saleForms'
import { useFormatter } from '../../lib/hooks/storeSession'
import type { ProductEntry } from './useProductEntry'

function PriceSheet({ product, entry }: { product: Product; entry: ProductEntry }) {
  const { t } = useTranslation()
  const { currency } = useFormatter()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPriceFormSchema(currency)),
    defaultValues: { unitPrice: '' },
  })
  const submitPrice = handleSubmit(({ unitPrice }) => {
    entry.dismissPricePrompt()
    entry.addAtPrice(product, unitPrice)
  })
  return (
    <Sheet
      title={product.name}
      onClose={entry.dismissPricePrompt}
      footer={
        <Button label={t('common.add')} isLoading={formState.isSubmitting} onPress={submitPrice} />
      }
    >
      <FormField control={control} name="unitPrice">
        {(field) => (
          <MoneyField
            {...field}
            label={t('sales.line.price')}
            autoFocus
            onSubmitEditing={() => submitPrice()}
          />
        )}
      </FormField>
    </Sheet>
  )
}

function ProductChoiceSheet({ products, entry }: { products: Product[]; entry: ProductEntry }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const options = products.map((product) => ({
    value: product.id,
    label: product.name,
    description: product.price === null ? t('sales.catalog.openPrice') : formatMoney(product.price),
  }))
  const addChosenProduct = (productId: string) => {
    const product = products.find(({ id }) => id === productId)
    if (product) entry.addProduct(product)
  }
  return (
    <OptionSheet
      title={t('sales.code.chooseProduct')}
      options={options}
      value={undefined}
      onChange={addChosenProduct}
      onClose={entry.dismissProductChoices}
    />
  )
}

export function ProductPrompts({ entry }: { entry: ProductEntry }) {
  const { productChoices, productToPrice } = entry
  if (productChoices) return <ProductChoiceSheet products={productChoices} entry={entry} />
  return productToPrice && <PriceSheet product={productToPrice} entry={entry} />
}
