import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { TextInput } from 'react-native';

import { useKeyboardDidShow } from '@hooks/useKeyboardDidShow';

const CARD_TITLE_HEIGHT = 56;

/**
 * Returns the ref for a form's ScrollView. When the keyboard opens, the focused field's card moves to the top,
 * so that the error or warning under the field stays visible.
 */
export function useFormScroll() {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  useKeyboardDidShow(() => {
    if (!navigation.isFocused()) return;
    const scrollView = scrollRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView.scrollTo({ y: Math.max(top - CARD_TITLE_HEIGHT, 0) }),
    );
  });
  return scrollRef;
}
