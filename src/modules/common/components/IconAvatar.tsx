import { StyleSheet, View } from 'react-native';

import { colors, radius, withOpacity } from '../../../config/theme';
import Icon, { type IconName } from './Icon';

interface IconAvatarProps {
  icon: IconName;
  color?: string;
  size?: number;
}

/** An icon on a disc tinted with its colour. */
export default function IconAvatar({ icon, color = colors.accent, size = 44 }: IconAvatarProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: withOpacity(color, 0.12) }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
