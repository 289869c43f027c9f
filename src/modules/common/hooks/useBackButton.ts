import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android's back button instead of leaving the screen, while that screen is in front. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  // Undefined inside a portal, whose content is always in front.
  const navigation = useContext(NavigationContext);

  const handleBackPress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
