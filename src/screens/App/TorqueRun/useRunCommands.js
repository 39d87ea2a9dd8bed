import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFeedback } from '@hooks/useFeedback';
import { useIsUndoable } from '@hooks/useIsUndoable';
import { createRunCommands } from '@sync/createRunCommands';

/** `runCommand(callback)` passes the run's commands to `callback`, one call at a time, and reports a failure. */
export function useRunCommands(run) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const adapters = useAdapters();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const lastStep = run.steps.at(-1);
  const canUndo = useIsUndoable(lastStep?.id) || lastStep?.outcome === 'skipped';
  const command = useCommand(async (callback) => {
    try {
      await callback(createRunCommands(run, { runtime, adapters }));
    } catch (error) {
      showError(t('errorTitle'), getErrorMessage(error));
    }
  });
  return { runCommand: command.run, canUndo };
}
