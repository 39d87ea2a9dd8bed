import { AppError } from '@services/AppError';

/** Runs `operation`, and reports its failure as `storage_failed` with `description` in the message. */
export async function runStorageOperation(description, operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError('storage_failed', `Failed to ${description}: ${cause.message}`, { cause });
  }
}
