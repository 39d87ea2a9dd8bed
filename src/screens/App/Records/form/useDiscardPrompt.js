import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts every way of leaving the screen (close button, Android back, iOS swipe) while
 * `hasUnsavedChanges`. A write cannot be cancelled, so leaving is ignored while `isSaving`.
 *
 * @returns {{confirm: () => void, dismiss: () => void} | null} The open prompt, if any.
 */
export function useDiscardPrompt({ hasUnsavedChanges, isSaving, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSaving) return;
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) return null;
  const dismiss = () => setBlockedAction(null);
  function confirm() {
    dismiss();
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }
  return { confirm, dismiss };
}
