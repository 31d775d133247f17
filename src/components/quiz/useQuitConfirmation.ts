import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export interface QuitConfirmation {
  isOpen: boolean;
  cancel: () => void;
  confirm: () => void;
}

/** Intercepts `goBack`, Android's back button and the iOS back swipe while `isRequired`. */
export function useQuitConfirmation(isRequired: boolean): QuitConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  return {
    isOpen: blockedAction !== null,
    cancel: () => setBlockedAction(null),
    // The sheet stays open until the screen unmounts, so that the countdown cannot resume.
    confirm: () => blockedAction && navigation.dispatch(blockedAction),
  };
}
