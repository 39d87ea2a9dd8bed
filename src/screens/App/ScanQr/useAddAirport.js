import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { parseQrPayload } from '@domain/qrPayload';
import { useAirports } from '@hooks/useAirports';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFeedback } from '@hooks/useFeedback';

/**
 * Adds the airport that a code's text names.
 * `failure` is `{source: 'camera' | 'manual', text, message, isRetryable, signInServerUrl}`, or null.
 */
export function useAddAirport() {
  const { t } = useTranslation('scanQr');
  const runtime = useRuntime();
  const { haptics } = useAdapters();
  const existingAirports = useAirports();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState(null);
  const [isAdded, setIsAdded] = useState(false);

  function reportFailure(newFailure) {
    haptics.notifyError();
    setFailure(newFailure);
  }

  function reportSuccess({ id, icao }) {
    setIsAdded(true);
    showSuccess(t(existingAirports.some((airport) => airport.id === id) ? 'refreshed' : 'added', { icao }));
  }

  const command = useCommand(async ({ source, text }) => {
    // The screen stays mounted during its closing transition.
    if (isAdded) return;
    const payload = parseQrPayload(text);
    if (!payload) {
      reportFailure({
        source,
        text,
        message: t(text.trim() ? 'invalid' : 'manual.required'),
        isRetryable: false,
      });
      return;
    }
    setFailure(null);
    try {
      reportSuccess(await runtime.airports.addAirport(payload));
    } catch (error) {
      const signInServerUrl =
        error.code === 'sign_in_required' || error.status === 401 ? payload.systemUrl : null;
      reportFailure({ source, text, message: getErrorMessage(error), isRetryable: true, signInServerUrl });
    }
  });

  return {
    addAirport: command.run,
    isAdding: command.isRunning,
    isAdded,
    failure,
    clearFailure: () => setFailure(null),
  };
}
