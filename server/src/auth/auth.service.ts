import { Injectable } from '@nestjs/common';
import { UsersService } from '../users/users.service';
import type { SessionDto } from './dto/sign-in.dto';
import { SessionsService } from './sessions.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  /** Starts a session for an `email` whose ownership is proven, and creates its account on first use. */
  async signIn(email: string): Promise<SessionDto> {
    const userId = await this.usersService.findOrCreateUser(email);
    const token = await this.sessionsService.createSession(userId);
    return { token, account: await this.usersService.getAccount(userId) };
  }
}
