import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RootTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  /** Lets the touch target overflow the heading that the button sits beside. */
  isInline?: boolean;
  children: ReactNode;
};

/** Opens a sheet of `children`. */
export function InfoButton({ title, isInline = true, children }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isInline && styles.inline}>
      <IconButton
        icon={Info}
        label={title}
        variant="plain"
        tone="secondary"
        onPress={() => setIsOpen(true)}
      />
      <RootTheme>
        <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      </RootTheme>
    </View>
  );
}

const styles = StyleSheet.create({ inline: { margin: -11 } });
