import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/public.decorator';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { ApiException } from '../errors/api.exception';
import { InvitesService } from '../households/invites.service';
import { renderInvitePage, renderRefusedInvitePage } from './invite-page';
import {
  ACCOUNT_DELETION_GUIDE,
  type LegalDocument,
  PRIVACY_POLICY,
  renderLegalDocument,
  TERMS_OF_USE,
} from './legal-documents';
import { PAGE_HEADERS } from './render-page';

@Controller()
@Public()
@ApiExcludeController()
export class PagesController {
  constructor(
    private readonly invitesService: InvitesService,
    @InjectConfig() private readonly config: ServerConfig,
  ) {}

  /** Shown when an invite link opens in a browser instead of the app. */
  @Get('invite/:token')
  async getInvitePage(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    try {
      const invite = await this.invitesService.checkInvite(token, null);
      reply.headers(PAGE_HEADERS).send(renderInvitePage(token, invite, this.config));
    } catch (error) {
      if (!(error instanceof ApiException)) {
        throw error;
      }
      reply.status(error.getStatus()).headers(PAGE_HEADERS).send(renderRefusedInvitePage(error.message));
    }
  }

  @Get('privacy')
  getPrivacyPage(@Res() reply: FastifyReply): void {
    this.sendDocument(reply, PRIVACY_POLICY);
  }

  @Get('terms')
  getTermsPage(@Res() reply: FastifyReply): void {
    this.sendDocument(reply, TERMS_OF_USE);
  }

  @Get('delete-account')
  getAccountDeletionPage(@Res() reply: FastifyReply): void {
    this.sendDocument(reply, ACCOUNT_DELETION_GUIDE);
  }

  private sendDocument(reply: FastifyReply, document: LegalDocument): void {
    reply.headers(PAGE_HEADERS).send(renderLegalDocument(document, this.config.SUPPORT_EMAIL ?? this.config.MAIL_FROM));
  }
}
