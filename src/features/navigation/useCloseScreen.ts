import { useNavigation } from 'expo-router';

import { navigateBack } from '@/components/ui/navigateBack';

/**
 * `navigateBack` for the end of a save. The user can leave while a save is queued, and going back
 * would then close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
