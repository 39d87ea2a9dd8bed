import { string } from 'yup';

export const MAX_NOTE_LENGTH = 2000;

/** The free text of any record. The error message is a key of `records:validation`. */
export const noteSchema = string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong');
