import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

type Params = Record<string, string | undefined>;

/** Handles the route's parameter `name` and removes it, so that the same link works again. */
export function useLinkParam(name: string, onOpen: (value: string) => void): void {
  const navigation = useNavigation<NavigationProp<Record<string, Params>>>();
  const value = useLocalSearchParams<Record<string, string>>()[name];
  const openValue = useEffectEvent(onOpen);

  useEffect(() => {
    if (!value) return;
    openValue(value);
    navigation.setParams({ [name]: undefined });
  }, [name, value, navigation]);
}
