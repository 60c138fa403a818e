// Opens Product Edit for a new product, which is added to the sale once it is saved.

import { useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'

export function useOpenProductForm() {
  const navigation = useNavigation()
  return (initialValues: { barcode?: string; name?: string }) => {
    Keyboard.dismiss()
    navigation.navigate('ProductEdit', { ...initialValues, returnsToSale: true })
  }
}
