import type { Href } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useSetting } from '@/runtime/useSetting';
import { ThemeProvider } from '@/theme';

import { CaveatList } from './CaveatList';
import { ProfitSum } from './ProfitSum';

/** Opens the sheet that explains the totals of `holdings`, which are all unsold or all sold. */
export function TotalsInfoButton({ holdings }: { holdings: ValuedHolding[] }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const appearance = useSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('portfolio.totals.title');

  function openItems(href: Href): void {
    setIsOpen(false);
    router.navigate(href);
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
      {/* Inside the value card, the sheet would inherit the card's theme. */}
      <ThemeProvider appearance={appearance}>
        <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
          <ProfitSum holdings={holdings} />
          <CaveatList holdings={holdings} onNavigate={openItems} />
        </Sheet>
      </ThemeProvider>
    </>
  );
}
