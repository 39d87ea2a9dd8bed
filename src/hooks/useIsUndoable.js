import { useRuntimeStore } from './useRuntimeStore';

/** Whether the record is still held from upload, so that `undoRecord` can withdraw it. */
export function useIsUndoable(recordId) {
  return useRuntimeStore('queue', (state) => state.heldIds.includes(recordId));
}
