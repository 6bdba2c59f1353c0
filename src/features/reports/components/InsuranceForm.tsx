import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { buildInsuranceReport } from '@/domain/reports/insuranceReport';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { useHasSimulatedPrices } from '@/features/sync/hooks/useHasSimulatedPrices';
import { useExchange } from '@/runtime/useExchange';

import { InsurancePreview } from './InsurancePreview';
import { LocationTotals } from './LocationTotals';
import { useExportCommand } from '../hooks/useExportCommand';
import { formatOmission } from '../reportLabels';
import { exportInsuranceReport } from '../services/exportInsuranceReport';

export function InsuranceForm({
  unsoldHoldings,
}: {
  unsoldHoldings: ValuedHolding[];
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const hasSimulatedPrices = useHasSimulatedPrices();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [includesLocations, setIncludesLocations] = useState(true);
  const [includesPricesPaid, setIncludesPricesPaid] = useState(false);
  const [minimumText, setMinimumText] = useState('');
  const exportCommand = useExportCommand(exportInsuranceReport, ({ missingPhotoCount: count }) => {
    if (count > 0) showToast({ message: t('reports.insurance.missingPhotos', { count }) });
  });
  const minimum = useMemo(() => optionalAmountSchema.safeParse(minimumText), [minimumText]);
  const report = useMemo(
    () => buildInsuranceReport(unsoldHoldings, minimum.data ?? 0),
    [unsoldHoldings, minimum],
  );
  const hasLocations = report.locations.length > 0;
  const options = { includesPhotos, includesLocations, includesPricesPaid };

  return (
    <KeyboardSafeView>
      <Screen
        header={<StackHeader title={t('reports.insurance.title')} />}
        footer={
          <Button
            label={t('reports.insurance.create')}
            icon={FileText}
            loading={exportCommand.isPending}
            disabled={!minimum.success || report.holdings.length === 0}
            onPress={() => exportCommand.run({ report, currency, hasSimulatedPrices, ...options })}
          />
        }
      >
        <InsurancePreview report={report} />
        <RowGroup>
          <SwitchRow
            icon={ImageIcon}
            title={t('reports.insurance.photos')}
            value={includesPhotos}
            onValueChange={setIncludesPhotos}
          />
          <SwitchRow
            icon={MapPin}
            title={t('reports.insurance.locations')}
            subtitle={hasLocations ? undefined : t('reports.insurance.noLocations')}
            disabled={!hasLocations}
            value={includesLocations && hasLocations}
            onValueChange={setIncludesLocations}
          />
          <SwitchRow
            icon={Tag}
            title={t('reports.insurance.pricesPaid')}
            value={includesPricesPaid}
            onValueChange={setIncludesPricesPaid}
          />
        </RowGroup>
        <AmountField
          label={t('reports.insurance.minimum')}
          placeholder={t('reports.insurance.noMinimum')}
          currency={currency}
          value={minimumText}
          onChangeText={setMinimumText}
          hint={formatOmission(report, currency)}
          error={minimum.error?.issues[0]?.message}
        />
        {includesLocations && hasLocations && <LocationTotals locations={report.locations} />}
      </Screen>
    </KeyboardSafeView>
  );
}
