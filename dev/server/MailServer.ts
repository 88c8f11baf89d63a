import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { applyFaults, type Faults } from './faults';

export interface SentEmail {
  /** Addresses of the SMTP envelope. */
  recipients: string[];
  headerNames: string[];
  subject: string;
  text: string;
  html: string;
  /** The iCalendar attachment. */
  calendar: string;
  sentAt: number;
}

/** A real SMTP server on loopback that keeps each message in memory and forwards none. */
export class MailServer {
  readonly sentEmails: SentEmail[] = [];
  faults: Faults = {};
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      this.storeEmail(stream, recipients).then(() => callback(), callback);
    },
  });

  /** Returns the port. `port` 0 selects a free one. */
  async start(port: number): Promise<number> {
    // Without a listener, a client that disconnects during a message would end the process.
    this.server.on('error', (error: Error) => console.warn(`SMTP server: ${error.message}`));
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(() => resolve()));
  }

  private async storeEmail(stream: Readable, recipients: string[]): Promise<void> {
    const { headers, subject, text, html, attachments } = await simpleParser(stream);
    await applyFaults(this.faults);
    this.sentEmails.push({
      recipients,
      headerNames: [...headers.keys()],
      subject: subject ?? '',
      text: text ?? '',
      html: html || '',
      calendar: attachments[0]?.content.toString() ?? '',
      sentAt: Date.now(),
    });
  }
}
