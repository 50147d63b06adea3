import { applyDecorators } from '@nestjs/common';
import { IsString, Length, ValidateIf } from 'class-validator';
import { NormalizeText } from './normalize-text.decorator';

/** Unlike `IsOptional`, refuses null. */
export const IsOmittable = () => ValidateIf((_, value) => value !== undefined);

/** Accepts a string that has `minLength` to `maxLength` characters once normalized. `label` names it in the message. */
export function IsText(label: string, minLength: number, maxLength: number): PropertyDecorator {
  const range = minLength === 0 ? `can have up to ${maxLength}` : `must have ${minLength} to ${maxLength}`;
  return applyDecorators(
    NormalizeText(),
    IsString({ message: `${label} must be text.` }),
    Length(minLength, maxLength, { message: `${label} ${range} characters.` }),
  );
}
