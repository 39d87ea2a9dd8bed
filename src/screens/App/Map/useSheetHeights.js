import { useState } from 'react';

export const HANDLE_HEIGHT = 20;

// One row and a part of the next, which shows that there is more.
const MIN_OPTIONS_HEIGHT = 88;
const MAX_OPTIONS_HEIGHT = 260;
// Replaced by measurements on the first layout.
const ESTIMATED_HEIGHTS = { container: 700, summary: 126, options: 122, footer: 68 };

/** Measures the side bar's parts, and returns its closed height and the height that opening it adds. */
export function useSheetHeights(minMapHeight) {
  const [{ container, summary, options, footer }, setHeights] = useState(ESTIMATED_HEIGHTS);
  const closedHeight = HANDLE_HEIGHT + summary;
  const availableHeight = Math.max(container - closedHeight - footer - minMapHeight, MIN_OPTIONS_HEIGHT);
  const revealedHeight = Math.min(options, MAX_OPTIONS_HEIGHT, availableHeight) + footer;

  function createLayoutHandler(name) {
    return ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout.
      if (layout.height > 0) setHeights((previous) => ({ ...previous, [name]: layout.height }));
    };
  }

  return { closedHeight, revealedHeight, createLayoutHandler };
}
