import { VALUE_CAVEATS, type ValueCaveat } from '@/domain/portfolio/caveats';
import { useLinkParam } from '@/runtime/navigation/useLinkParam';

/** Handles the route's `caveat` parameter, unless its value is unknown. */
export function useCaveatLink(onOpen: (caveat: ValueCaveat) => void): void {
  useLinkParam('caveat', (param) => {
    const caveat = VALUE_CAVEATS.find((value) => value === param);
    if (caveat) onOpen(caveat);
  });
}
