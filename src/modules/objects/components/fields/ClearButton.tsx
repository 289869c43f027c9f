import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/theme';
import { IconButton } from '../../../common/components';

interface ClearButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

export default function ClearButton({ fieldLabel, onPress }: ClearButtonProps) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="close"
      color={colors.textSecondary}
      label={t('form.clearField', { label: fieldLabel })}
      onPress={onPress}
    />
  );
}
