import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme';

import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, subtitle, icon, ...switchProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          {...switchProps}
          accessibilityLabel={title}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.switchTrackOff}
          trackColor={{ false: colors.switchTrackOff, true: colors.accent }}
        />
      }
    />
  );
}
