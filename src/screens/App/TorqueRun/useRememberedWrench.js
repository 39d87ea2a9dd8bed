import { useRuntime } from '@context/RuntimeContext';
import { usePreferences } from '@hooks/usePreferences';
import { useSession } from '@hooks/useSession';

/** The wrench that the signed-in user last worked with on this phone, if any. */
export function useRememberedWrench() {
  const { preferences } = useRuntime();
  const { wrenchesByUserId } = usePreferences();
  const userId = useSession().user.id;
  return {
    rememberedWrench: wrenchesByUserId?.[userId],
    rememberWrench: (wrench) =>
      preferences.updatePreferences({ wrenchesByUserId: { ...wrenchesByUserId, [userId]: wrench } }),
  };
}
