import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../config/theme';
import AppText from './AppText';

interface InitialsAvatarProps {
  name: string;
}

export default function InitialsAvatar({ name }: InitialsAvatarProps) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => Array.from(word)[0]).join('');

  return (
    <View aria-hidden style={styles.disc}>
      <AppText variant="bodyStrong" color={colors.accent} allowFontScaling={false}>
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
});
