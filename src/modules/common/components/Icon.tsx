import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors } from '../../../config/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon: screen readers skip it, so the control around it carries the label. */
export default function Icon({ name, size = 24, color = colors.text }: IconProps) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
