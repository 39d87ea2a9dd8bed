import { object, string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;

// Each message is a key of the `signIn` i18n namespace.
export const emailFormSchema = object({
  email: string().trim().required('email.required').email('email.invalid'),
});

export const codeFormSchema = object({
  code: string().required('code.invalid').length(SIGN_IN_CODE_LENGTH, 'code.invalid'),
});

/** Returns the code's digits from typed or pasted `text`, such as "123 456". */
export function extractCodeDigits(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
