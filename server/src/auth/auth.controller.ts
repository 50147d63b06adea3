import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { AuthService } from './auth.service';
import type { AuthenticatedUser } from './authenticated-user';
import { CurrentUser } from './current-user.decorator';
import { RequestCodeDto, SessionDto, VerifyCodeDto } from './dto/sign-in.dto';
import { Public } from './public.decorator';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  @Post('code')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  requestSignInCode(@Body() body: RequestCodeDto): Promise<void> {
    return this.signInCodesService.sendCode(body.email);
  }

  @Post('verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  async verifySignInCode(@Body() body: VerifyCodeDto): Promise<SessionDto> {
    await this.signInCodesService.consumeCode(body.email, body.code);
    return this.authService.signIn(body.email);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.sessionsService.revokeSession(user);
  }
}
