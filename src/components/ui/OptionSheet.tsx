import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DividedRows } from './DividedRows';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
};

type Props<Value> = {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The current choice. Leave it out for a menu of actions. */
  value?: Value;
  onSelect: (value: Value) => void;
  /** Also called when an option is chosen, before `onSelect`. */
  onClose: () => void;
  footer?: ReactNode;
};

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  const isMenu = value === undefined;
  return (
    <Sheet {...sheetProps}>
      <View>
        <DividedRows>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isDestructive={option.isDestructive}
              accessibilityRole={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : option.value === value}
              trailing={option.value === value ? <Icon icon={Check} tone="accent" /> : null}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
