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

export function createSmtpMailer(settings: Settings): Mailer {
  return {
    async sendMail(message) {
      const url = requireSetting(settings, 'SMTP_URL', 'mailer_not_configured');
      const from = requireSetting(settings, 'MAIL_FROM', 'mailer_not_configured');
      await createTransport(url).sendMail({ ...message, from });
    },
  };
}
