import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';

import { i18n } from '../../i18n';

/** Replaces Joi's messages, by its error codes. Joi fills in `{#limit}`. */
function getMessages(): Joi.LanguageMessages {
  const limit = '{#limit}';
  const required = i18n.t('common.validation.required');
  const httpsUrl = i18n.t('common.validation.httpsUrl');
  const invalid = i18n.t('common.validation.invalid');
  return {
    'any.required': required,
    'any.invalid': invalid,
    'any.only': invalid,
    'string.empty': required,
    'string.max': i18n.t('common.validation.tooLong', { limit }),
    'string.email': i18n.t('common.validation.email'),
    'string.uri': httpsUrl,
    'string.uriCustomScheme': httpsUrl,
    'string.pattern.base': invalid,
    'number.base': i18n.t('common.validation.number'),
    'number.min': i18n.t('common.validation.tooSmall', { limit }),
    'number.max': i18n.t('common.validation.tooLarge', { limit }),
  };
}

/** A react-hook-form form that `schema` validates. Submitted values are the schema's output. */
export function useValidatedForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  defaultValues: DefaultValues<Values>,
) {
  return useForm<Values>({
    defaultValues,
    mode: 'onTouched',
    resolver: joiResolver(schema, { abortEarly: false, messages: getMessages() }),
  });
}
