export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract sendMail(message: MailMessage): Promise<void>;
}
