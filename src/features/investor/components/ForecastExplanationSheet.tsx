import Activity from 'lucide-react-native/icons/activity';
import Medal from 'lucide-react-native/icons/medal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

const TOPICS = [
  { name: 'range', icon: TrendingUp },
  { name: 'tier', icon: Medal },
  { name: 'volatility', icon: Activity },
] as const;

type Props = { visible: boolean; onClose: () => void };

export function ForecastExplanationSheet(sheetProps: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('investor.explanation.title')}>
      <View>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`investor.explanation.${name}.title`)}
            subtitle={t(`investor.explanation.${name}.text`)}
          />
        ))}
      </View>
    </Sheet>
  );
}
