import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { LabeledField } from '@/components/ui/LabeledField';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { SalesReport } from '@/domain/reports/salesReport';
import { TAX_YEAR_STARTS, type TaxYear } from '@/domain/reports/taxYear';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { joinFacts } from '@/i18n/format';
import { saveSettings } from '@/runtime/saveSettings';
import { useSetting } from '@/runtime/useSetting';

import { formatTaxPeriod, formatTaxYear } from '../reportLabels';

type Props = {
  reports: SalesReport[];
  value: TaxYear;
  onSelect: (firstDate: CalendarDate) => void;
};

export function TaxYearPicker({ reports, value, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const taxYearStart = useSetting('taxYearStart');
  const saveCommand = useCommand(saveSettings);
  const [isOpen, setIsOpen] = useState(false);
  const year = formatTaxYear(value);
  const yearOptions = reports.map(({ taxYear, sales }) => ({
    value: taxYear.firstDate,
    label: formatTaxYear(taxYear),
    description: joinFacts([
      formatTaxPeriod(taxYear),
      t('reports.sales.saleCount', { count: sales.length }),
    ]),
  }));
  const startOptions = TAX_YEAR_STARTS.map((start) => ({
    value: start,
    label: t(`reports.sales.starts.${start}`),
  }));

  return (
    <>
      <Chip
        label={year}
        accessibilityLabel={t('reports.sales.changeYear', { year })}
        hasDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('reports.sales.taxYear')}
        options={yearOptions}
        value={value.firstDate}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
        footer={
          <LabeledField label={t('reports.sales.yearStart')}>
            <SegmentedControl
              options={startOptions}
              value={taxYearStart}
              onChange={(start) => saveCommand.run({ taxYearStart: start })}
            />
          </LabeledField>
        }
      />
    </>
  );
}
