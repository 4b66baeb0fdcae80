import { useNavigation } from 'expo-router';

/** Returns a function that pops the calling screen. A repeated call pops nothing more. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
