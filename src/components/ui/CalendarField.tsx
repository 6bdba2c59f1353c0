import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getToday, type CalendarDate } from '@/domain/calendar/dates';
import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/context';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputBoxStyle } from './InputBox';
import { LabeledField, type FieldLabels } from './LabeledField';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = FieldLabels & {
  /** Null if the date is unknown. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** For an optional date: shows a button that makes it unknown. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
};

/** A date that opens the platform's picker. */
export function CalendarField({
  label,
  hint,
  error,
  value,
  onClear,
  ...pickerProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle(isOpen, !!error);
  const valueText = value ? formatDate(value, 'long') : t('common.chooseDate');

  const togglePicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <LabeledField label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={[boxStyle, styles.box]}
        >
          <Typography tone={value ? 'primary' : 'secondary'} style={styles.value}>
            {valueText}
          </Typography>
          <Icon icon={Calendar} tone="accent" />
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon={X}
            label={t('forms.clearDate')}
            variant="muted"
            tone="secondary"
            onPress={() => {
              setIsOpen(false);
              onClear();
            }}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          {...pickerProps}
          value={value ?? pickerProps.maximumDate ?? getToday()}
          accessibilityLabel={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  box: { flex: 1, paddingHorizontal: 14, paddingVertical: 13 },
  value: { flex: 1 },
});
