import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SessionsModule } from './sessions.module';
import { SignInCodesService } from './sign-in-codes.service';

@Module({
  imports: [SessionsModule, UsersModule],
  controllers: [AuthController],
  providers: [AuthService, SignInCodesService],
  exports: [AuthService],
})
export class AuthModule {}
