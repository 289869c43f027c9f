import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../config/theme';
import { OptionRow, SheetFrame } from '../../../common/components';
import type { FilterMenu } from '../../utils/filterMenus';
import type { ListFilter } from '../../utils/listFilter';

interface FilterSheetProps {
  menu: FilterMenu;
  onChoose: (filter: ListFilter) => void;
  onClose: () => void;
}

export default function FilterSheet({ menu, onChoose, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const hasSelection = menu.options.some((option) => option.isSelected);
  const options = [
    { label: t('search.filters.all'), isSelected: !hasSelection, filter: menu.clearedFilter },
    ...menu.options,
  ];

  return (
    <SheetFrame title={menu.title} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {options.map(({ label, isSelected, filter }, index) => (
          <OptionRow key={index} label={label} isSelected={isSelected} onPress={() => onChoose(filter)} />
        ))}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
