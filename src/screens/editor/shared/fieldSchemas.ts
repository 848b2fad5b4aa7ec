import Joi from 'joi';

import { i18n } from '../../../i18n';

export const MAX_DESCRIPTION_LENGTH = 5000;

export function createOptionalTextSchema(maxLength: number) {
  return Joi.string().trim().allow('').max(maxLength);
}

/** Accepts links as people paste them, which `Joi.uri` refuses when they contain "é" or "|". */
export function createHttpsUrlSchema() {
  return createOptionalTextSchema(2000)
    .pattern(/^https:\/\/[^\s/?#@]+([/?#]\S*)?$/i)
    .messages({ 'string.pattern.base': i18n.t('common.validation.httpsUrl') });
}

export function createPhotoSchema() {
  return Joi.object({
    id: Joi.string(),
    credit: createOptionalTextSchema(200),
    altText: Joi.string().trim().max(300),
  }).allow(null);
}

export function createDateSchema() {
  return Joi.string().messages({ 'string.empty': i18n.t('editor.form.chooseDate') });
}

export function createWeekdaysSchema() {
  return Joi.array()
    .min(1)
    .messages({ 'array.min': i18n.t('editor.form.chooseWeekday') });
}

/** The input props of a link, for spreading into a `TextField`. */
export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;
