import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';

/** Opens a sheet of `children`. Its touch target overflows the heading that it sits beside. */
export function InfoButton({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <IconButton
        icon={Info}
        label={title}
        variant="plain"
        tone="secondary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ button: { margin: -11 } });
