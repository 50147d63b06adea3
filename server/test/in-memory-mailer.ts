import type { Mailer, MailMessage } from '../src/mail/mailer';

export class InMemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }

  getLatestCode(email: string): string | undefined {
    return this.messages.findLast(message => message.to === email)?.subject.match(/\d{6}/)?.[0];
  }
}
