import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import { openDraft } from '@screens/App/Records/openRecordEditor';

/** Reopens the form that was open when the app was killed, as Android may do behind the camera. */
export function useInterruptedDraft() {
  const navigation = useNavigation();
  const { drafts } = useRuntime();
  useEffect(() => {
    // If storage cannot be read now, the draft still returns when its form is next opened.
    drafts
      .resumeInterruptedDraft()
      .catch(() => null)
      .then((draftReference) => {
        if (draftReference) openDraft(navigation, draftReference);
      });
  }, [drafts, navigation]);
}
