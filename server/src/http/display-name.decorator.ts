import { applyDecorators } from '@nestjs/common';
import { Length } from 'class-validator';
import { NormalizeText } from './normalize-text.decorator';

const MAX_NAME_LENGTH = 40;

/** The name of a user, a person or a household. */
export const IsDisplayName = () =>
  applyDecorators(
    NormalizeText(),
    Length(1, MAX_NAME_LENGTH, { message: `Enter a name of up to ${MAX_NAME_LENGTH} characters.` }),
  );
