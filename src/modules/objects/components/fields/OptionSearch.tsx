import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../../config/theme';
import { EmptyState, ItemList, Screen, SearchField } from '../../../common/components';
import { useBackButton } from '../../../common/hooks/useBackButton';
import { filterChoiceOptions, type ChoiceOption } from '../../utils/choiceOptions';

interface OptionSearchProps {
  title: string;
  options: ChoiceOption[];
  renderOption: (option: ChoiceOption) => ReactElement;
  onClose: () => void;
}

/** A long list of options. It fills the screen, so that matches stay visible above the keyboard. */
export default function OptionSearch({ title, options, renderOption, onClose }: OptionSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  useBackButton(true, onClose);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen title={title} onBack={onClose} isScrollable={false}>
        <View style={styles.search}>
          <SearchField label={t('form.searchOptions')} value={query} onChangeText={setQuery} />
        </View>
        <ItemList
          items={filterChoiceOptions(options, query)}
          getKey={(option) => option.value}
          renderItem={renderOption}
          emptyState={
            <EmptyState
              icon="search-off"
              tone="neutral"
              title={t('form.noOptions.title')}
              message={t('form.noOptions.message')}
            />
          }
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
});
