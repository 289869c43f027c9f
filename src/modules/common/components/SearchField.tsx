import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radius, spacing, textStyles, TOUCH_TARGET } from '../../../config/theme';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          color={colors.textSecondary}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, fontSize: textStyles.body.fontSize, color: colors.text },
});
