import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { APPEARANCES } from '@/domain/user/settings';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { saveSettings } from '@/runtime/saveSettings';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const currency = useSetting('currency');
  const appearance = useSetting('appearance');
  const isRateMissing = useExchange().currency !== currency;
  const saveCommand = useCommand(saveSettings);
  const [openSheet, setOpenSheet] = useState<'currency' | 'appearance' | null>(null);

  return (
    <>
      <SectionHeader title={t('settings.display')} />
      <RowGroup>
        <ListRow
          icon={Coins}
          title={t('forms.currency')}
          subtitle={t(`terms.currency.${currency}`)}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          icon={SunMoon}
          title={t('settings.appearance.title')}
          subtitle={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      {isRateMissing && <Banner variant="warning" message={t('sync.missingRate', { currency })} />}
      <CurrencySheet
        visible={openSheet === 'currency'}
        value={currency}
        onSelect={(value) => saveCommand.run({ currency: value })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'appearance'}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onSelect={(value) => saveCommand.run({ appearance: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
