import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = Omit<InputBoxProps, 'prefix' | 'suffix'> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchField(inputProps: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <InputBox
      accessibilityLabel={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      prefix={
        <View style={styles.icon}>
          <Icon icon={Search} tone="secondary" />
        </View>
      }
      suffix={
        inputProps.value !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearSearch')}
            variant="plain"
            tone="secondary"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
}));
