import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { VALUE_CAVEATS, type ValueCaveat } from '@/domain/portfolio/caveats';

type Params = { caveat?: string };

/** Handles the route's `caveat` parameter and removes it, so that the same link works again. */
export function useCaveatLink(onOpen: (caveat: ValueCaveat) => void): void {
  const navigation = useNavigation<NavigationProp<{ collection: Params }>>();
  const params = useLocalSearchParams<Params>();
  const caveat = VALUE_CAVEATS.find((value) => value === params.caveat);
  const openCaveat = useEffectEvent(onOpen);

  useEffect(() => {
    if (!caveat) return;
    openCaveat(caveat);
    navigation.setParams({ caveat: undefined });
  }, [caveat, navigation]);
}
