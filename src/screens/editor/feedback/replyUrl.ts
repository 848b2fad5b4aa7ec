import { i18n } from '../../../i18n';

/** Returns a `mailto:` URL that quotes `message`. No character of either argument can add a header. */
export function buildReplyUrl(address: string, message: string): string {
  const quotedLines = message.split(/\r?\n/).map((line) => `> ${line}`);
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent(i18n.t('editor.feedback.replySubject'));
  const body = encodeURIComponent(['', '', ...quotedLines].join('\r\n'));
  return `mailto:${recipient}?subject=${subject}&body=${body}`;
}
