import type { TFunction } from 'i18next';

import { FORM_ERROR_CODES, MAX_NAME_LENGTH } from '@/game/profile-form';

/** Translates the `message` of a profile form error, which is one of FORM_ERROR_CODES. */
export function getErrorText(t: TFunction, message: string | undefined): string | undefined {
  const code = FORM_ERROR_CODES.find((errorCode) => errorCode === message);
  return code && t(`profiles.errors.${code}`, { maxLength: MAX_NAME_LENGTH });
}
