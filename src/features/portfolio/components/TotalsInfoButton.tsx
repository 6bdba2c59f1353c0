import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { ValueCaveat } from '@/domain/portfolio/caveats';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { RootTheme } from '@/theme';

import { CaveatList } from './CaveatList';
import { ProfitSum } from './ProfitSum';

type Props = {
  holdings: ValuedHolding[];
  /** Replaces the default, which lists the caveat's items in the whole collection. */
  onSelectCaveat?: (caveat: ValueCaveat) => void;
};

/** Opens the sheet that explains the totals of `holdings`, which are all unsold or all sold. */
export function TotalsInfoButton({ holdings, onSelectCaveat }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('portfolio.totals.title');

  function selectCaveat(caveat: ValueCaveat): void {
    setIsOpen(false);
    if (onSelectCaveat) onSelectCaveat(caveat);
    else router.navigate({ pathname: '/collection', params: { caveat } });
  }

  function openPricesPaid(): void {
    setIsOpen(false);
    router.navigate('/prices-paid');
  }

  return (
    <>
      <IconButton
        icon={Info}
        label={title}
        variant="plain"
        tone="secondary"
        onPress={() => setIsOpen(true)}
      />
      <RootTheme>
        <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
          <ProfitSum holdings={holdings} />
          <CaveatList
            holdings={holdings}
            onSelectCaveat={selectCaveat}
            onAddPrices={openPricesPaid}
          />
        </Sheet>
      </RootTheme>
    </>
  );
}
