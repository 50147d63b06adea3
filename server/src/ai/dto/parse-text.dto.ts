import { IsString, Matches } from 'class-validator';

export class ParseTextDto {
  /** Up to 20,000 characters. Longer text is refused with the code `textTooLong`. */
  @Matches(/\S/, { message: 'Type or say what you need.' })
  @IsString()
  text!: string;
}
