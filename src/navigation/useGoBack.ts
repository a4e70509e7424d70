import { useNavigation } from '@react-navigation/native';

/** The second tap of a double tap finds the screen unfocused, so it does not close another one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
