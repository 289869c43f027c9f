import { colors } from '../../../config/theme';
import Icon from './Icon';

interface RadioIconProps {
  isSelected: boolean;
  size?: number;
}

export default function RadioIcon({ isSelected, size }: RadioIconProps) {
  return (
    <Icon
      name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
      size={size}
      color={isSelected ? colors.accent : colors.inputBorder}
    />
  );
}
