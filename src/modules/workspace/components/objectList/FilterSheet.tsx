import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../../config/theme';
import { Icon, ListRow, SheetFrame, Touchable } from '../../../common/components';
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
      <View role="radiogroup">
        {options.map(({ label, isSelected, filter }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChoose(filter)}
          >
            <ListRow
              title={label}
              leading={
                <Icon
                  name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={isSelected ? colors.accent : colors.inputBorder}
                />
              }
            />
          </Touchable>
        ))}
      </View>
    </SheetFrame>
  );
}
