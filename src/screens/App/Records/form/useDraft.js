import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';

/**
 * Keeps `values` on disk, so that they survive a killed app or an expired session.
 *
 * @param {object | null} values Null removes the draft.
 * @returns {{error: Error | null, removeDraft: () => void}} `error` is set while the latest write has failed.
 */
export function useDraft(draftReference, values) {
  const { drafts } = useRuntime();
  const [error, setError] = useState(null);

  const storeValues = useCallback(
    (newValues) => {
      const write = newValues
        ? drafts.writeDraft(draftReference, newValues)
        : drafts.removeDraft(draftReference);
      write.then(() => setError(null), setError);
    },
    [drafts, draftReference],
  );

  useEffect(() => storeValues(values), [storeValues, values]);
  // Focus, not mount: a fault form opens on top of an inspection form.
  useFocusEffect(useCallback(() => drafts.openDraft(draftReference), [drafts, draftReference]));

  return { error: values && error, removeDraft: () => storeValues(null) };
}
