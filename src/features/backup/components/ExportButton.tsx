import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { ExportSheet } from './ExportSheet';

export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={t('backup.export.title')}
        variant="plain"
        tone="secondary"
        onPress={() => setIsOpen(true)}
      />
      <ExportSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
