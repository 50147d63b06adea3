import { Transform } from 'class-transformer';
import { IsEmail, Matches } from 'class-validator';
import { NormalizeText } from '../../http/normalize-text.decorator';
import { AccountDto } from '../../users/dto/account.dto';

export class RequestCodeDto {
  @NormalizeText()
  @Transform(({ value }) => (typeof value === 'string' ? value.toWellFormed().toLowerCase() : value))
  @IsEmail({ blacklisted_chars: '"' }, { message: 'Enter an email address like name@example.com.' })
  email!: string;
}

export class VerifyCodeDto extends RequestCodeDto {
  @Transform(({ value }) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  @Matches(/^\d{6}$/, { message: 'Enter the six-digit code from the email.' })
  code!: string;
}

export class SessionDto {
  token!: string;
  account!: AccountDto;
}
