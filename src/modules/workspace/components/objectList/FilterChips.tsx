import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../../config/theme';
import { Chip } from '../../../common/components';
import type { FilterMenu } from '../../utils/filterMenus';

interface FilterChipsProps {
  menus: FilterMenu[];
  onOpenMenu: (menu: FilterMenu) => void;
}

export default function FilterChips({ menus, onOpenMenu }: FilterChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {menus.map((menu) => {
        const selectedOption = menu.options.find((option) => option.isSelected);
        return (
          <Chip
            key={menu.key}
            icon="filter-list"
            label={selectedOption?.label ?? menu.title}
            isSelected={selectedOption !== undefined}
            onPress={() => onOpenMenu(menu)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
