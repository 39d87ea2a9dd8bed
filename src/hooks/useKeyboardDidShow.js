import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Calls `listener` each time the keyboard has opened, so that a screen can scroll its field into view. */
export function useKeyboardDidShow(listener) {
  const handleKeyboardDidShow = useEffectEvent(listener);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardDidShow());
    return () => subscription.remove();
  }, []);
}
