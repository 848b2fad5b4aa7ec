import Joi from 'joi';

const OUTWARD_CODE = '[A-Z]{1,2}\\d[A-Z\\d]?';
const INWARD_CODE = '\\d[A-Z]{2}';
const INWARD_CODE_LENGTH = 3;

const fullPostcodeSchema = Joi.string().pattern(new RegExp(`^${OUTWARD_CODE}${INWARD_CODE}$`));
const districtSchema = Joi.string().pattern(new RegExp(`^${OUTWARD_CODE}$`));

function compactPostcode(input: string): string {
  return input.replace(/\s/g, '').toUpperCase();
}

/** Normalises a full UK postcode to the form "SW7 2DD". Returns null for any other input. */
export function parsePostcode(input: string): string | null {
  const code = compactPostcode(input);
  if (fullPostcodeSchema.validate(code).error) return null;
  return `${code.slice(0, -INWARD_CODE_LENGTH)} ${code.slice(-INWARD_CODE_LENGTH)}`;
}

/** Like `parsePostcode`, but also accepts a district such as "SW7". */
export function parsePostcodeOrDistrict(input: string): string | null {
  // Inner spaces are kept: "E1 6" is an unfinished postcode in E1, not the district E16.
  const district = input.trim().toUpperCase();
  return districtSchema.validate(district).error ? parsePostcode(input) : district;
}
