import { createMutex } from './createMutex';

/**
 * Identifies a form. `recordId` is set when the form edits a queued record, and `faultId`, `category` or
 * `voidedId` when it was opened for one: each has a draft of its own.
 * @typedef {{kind: string, airportId: string, lightId: string, recordId?: string, faultId?: string,
 *   category?: string, voidedId?: string}} DraftReference
 */

/** Keeps each user's unsaved form values on disk, because Android can kill the app behind the camera. */
export function createDrafts({ adapters, repositories, sessions, airportRegistry, photos }) {
  const runExclusive = createMutex();
  let openReference = null;

  function getDraftId({ kind, lightId, recordId, faultId, category, voidedId }) {
    return [sessions.getSession()?.user.id, kind, lightId, recordId, faultId, category, voidedId].join('/');
  }

  /** Fixes the id at once, so that a queued operation cannot run on the next user's draft. */
  function accessDraft(reference, operation) {
    const id = getDraftId(reference);
    return runExclusive(() => operation(id));
  }

  /** @returns {Promise<object | null>} The form's values. */
  async function readDraft(reference) {
    return (await accessDraft(reference, repositories.drafts.readEntity))?.values ?? null;
  }

  /** The files that `values.photoKeys` names are kept for as long as the draft. */
  function writeDraft(reference, values) {
    return accessDraft(reference, (id) => repositories.drafts.writeEntity({ id, values }));
  }

  function removeDraft(reference) {
    return accessDraft(reference, (id) => repositories.drafts.removeEntities([id]));
  }

  /** Declares which form is on screen, until the returned function is called. */
  function openDraft(reference) {
    openReference = reference;
    return () => {
      if (openReference === reference) openReference = null;
    };
  }

  /**
   * Opens the picker, after noting on disk which form it covers.
   * @param {{source: 'camera' | 'gallery'}} options
   * @returns {Promise<string | null>} The photo's key, or null when the user cancels.
   */
  async function addPhoto({ source }) {
    await repositories.interruptedDraft.writeValue(
      openReference && { id: getDraftId(openReference), reference: openReference },
    );
    try {
      const uri = await adapters.photoPicker.pickPhoto(source);
      return uri && (await photos.importPhoto(uri));
    } finally {
      // A stale marker only reopens the form once, which must not cost the photo.
      await Promise.allSettled([repositories.interruptedDraft.writeValue(null)]);
    }
  }

  async function attachPendingPhoto(reference) {
    const uri = await adapters.photoPicker.recoverPendingPhoto();
    if (uri === null) return;
    const values = await readDraft(reference);
    const photoKeys = [...(values?.photoKeys ?? []), await photos.importPhoto(uri)];
    await writeDraft(reference, { ...values, photoKeys });
  }

  /**
   * Finds the user's form that was behind the picker when the app was killed, and adds the photo that was
   * taken to its draft. The form returns even if that photo is unusable.
   * @returns {Promise<DraftReference | null>}
   */
  async function resumeInterruptedDraft() {
    const { id, reference } = (await repositories.interruptedDraft.readValue()) ?? {};
    if (!reference || id !== getDraftId(reference)) return null;
    await Promise.allSettled([attachPendingPhoto(reference), repositories.interruptedDraft.writeValue(null)]);
    return airportRegistry.getVisibleAirport(reference.airportId) && reference;
  }

  return { readDraft, writeDraft, removeDraft, openDraft, addPhoto, resumeInterruptedDraft };
}
