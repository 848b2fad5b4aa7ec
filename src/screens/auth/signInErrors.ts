import { ApiError, getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n';
import { formatDuration } from '../../utils/dates';

/** Reports an address that is malformed or that the mail provider will not deliver to. */
export function isAddressRefused(error: unknown): boolean {
  return error instanceof ApiError && error.fieldErrors.some(({ field }) => field === 'email');
}

/** Returns the text for a failure to request or verify a code. */
export function getSignInErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return getErrorMessage(error);
  if (isAddressRefused(error)) return i18n.t('auth.errors.addressRefused');
  const { code, retryAfterSeconds } = error;
  switch (code) {
    case 'wrong_code':
      return i18n.t('auth.errors.wrongCode');
    case 'expired_code':
      return i18n.t('auth.errors.expiredCode');
    case 'used_code':
      return i18n.t('auth.errors.usedCode');
    case 'too_many_attempts':
      // Only the limit on an address has an expiry, and a new code does not lift it.
      return i18n.t(
        retryAfterSeconds ? 'auth.errors.addressLocked' : 'auth.errors.tooManyAttempts',
      );
    case 'rate_limited': {
      const duration = formatDuration(Math.ceil((retryAfterSeconds ?? 1) / 60));
      return i18n.t('auth.errors.rateLimited', { duration });
    }
    case 'mail_unavailable':
      return i18n.t('auth.errors.mailUnavailable');
    default:
      return getErrorMessage(error);
  }
}

/** Returns why a one-time link can never work, or undefined when a retry may succeed. */
export function getLinkRefusalMessage(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || error.status !== 400) return undefined;
  return i18n.t(error.code === 'used_code' ? 'auth.link.used' : 'auth.link.expired');
}
