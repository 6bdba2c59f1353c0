import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

const ICONS = { sales: ReceiptText, insurance: ShieldCheck };

type Props = {
  report: keyof typeof ICONS;
  /** Called before the navigation. */
  onOpen?: () => void;
};

/** Opens a report. Place it in a `RowGroup`, card or sheet. */
export function ReportRow({ report, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  return (
    <ListRow
      icon={ICONS[report]}
      title={t(`reports.${report}.title`)}
      subtitle={t(`reports.${report}.detail`)}
      onPress={() => {
        onOpen?.();
        router.push(`/reports/${report}`);
      }}
    />
  );
}
