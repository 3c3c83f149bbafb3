import { createTransport } from 'nodemailer';

import { requireSetting, type Settings } from '../settings';

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text, so that users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Nodemailer's defaults of up to 10 minutes outlast a function, which then reports no failure. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

export function createSmtpMailer(settings: Settings): Mailer {
  return {
    async sendMail(message) {
      const url = requireSetting(settings, 'SMTP_URL', 'mailer_not_configured');
      const from = requireSetting(settings, 'MAIL_FROM', 'mailer_not_configured');
      await createTransport({ url, ...TIMEOUTS_MS }).sendMail({ ...message, from });
    },
  };
}
