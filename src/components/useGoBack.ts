import { useNavigation } from '@react-navigation/native'

/** Closes the calling screen. A second tap during its exit does not close the screen below. */
export function useGoBack(): () => void {
  const navigation = useNavigation()
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack()
  }
}
