import Joi from 'joi';

const MAX_EMAIL_LENGTH = 254;

/** An email address, trimmed and lower-cased. Joi's list of top-level domains is not bundled. */
export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  .max(MAX_EMAIL_LENGTH)
  .email({ tlds: { allow: false } });
