import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Leaves the screen without a question, once its changes are stored. */
  closeScreen: () => void;
}

/** While `hasChanges`, blocks the removal of the screen (button, Android back, iOS swipe) until confirmed. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    closeScreen: () => {
      isClosing.current = true;
      // The user can have left an unchanged form while it was being saved.
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
