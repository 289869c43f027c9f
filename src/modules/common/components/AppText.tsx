import { Text, type TextProps } from 'react-native';

import { colors, textStyles } from '../../../config/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }: AppTextProps) {
  return <Text {...textProps} style={[textStyles[variant], { color }, style]} />;
}
