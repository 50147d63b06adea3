import { createTransport, type Transporter } from 'nodemailer';
import type { Mailer, MailMessage } from './mailer';

const SMTP_TIMEOUT_MS = 8_000;

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    await this.transporter.sendMail({ to: { name: '', address: to }, subject, text });
  }
}
