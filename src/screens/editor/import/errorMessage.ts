import { getErrorMessage, hasStatus } from '../../../api/errors';
import { i18n } from '../../../i18n';

/** Reports an error that the same file will meet again. */
export function isFileError(error: unknown): boolean {
  return [400, 404, 413].some((status) => hasStatus(error, status));
}

/** The server words its refusals of a file for editors, so they are shown as they are. */
export function getImportErrorMessage(error: unknown): string {
  if (hasStatus(error, 404)) return i18n.t('imports.preview.expired');
  const detail = hasStatus(error, 400) || hasStatus(error, 413) ? error.detail : '';
  return detail || getErrorMessage(error);
}
