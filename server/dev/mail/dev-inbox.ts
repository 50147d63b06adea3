import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_CODE_COUNT = 100;

export interface ReceivedCode {
  email: string;
  code: string;
  receivedAt: string;
}

/** A loopback SMTP server that keeps the sign-in codes it receives. */
export class DevInbox {
  /** Latest first. */
  codes: ReceivedCode[] = [];

  private readonly smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject }) => {
        this.storeCode(session.envelope.rcptTo[0]?.address, subject?.match(/\d{6}/)?.[0]);
        callback();
      }, callback);
    },
  });

  /** Returns the bound port, which differs from `port` when that is 0. */
  async listen(port: number): Promise<number> {
    const socketServer = this.smtpServer.listen(port, '127.0.0.1');
    await new Promise((resolve, reject) => {
      socketServer.once('listening', resolve);
      this.smtpServer.once('error', reject);
    });
    return (socketServer.address() as AddressInfo).port;
  }

  close(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  private storeCode(email: string | undefined, code: string | undefined): void {
    if (email && code) {
      this.codes = [{ email, code, receivedAt: new Date().toISOString() }, ...this.codes].slice(0, MAX_CODE_COUNT);
    }
  }
}
