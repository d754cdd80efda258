import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Creates the mail-to-SMS gateway. `onSms({ msisdn, text })` runs before each mail is accepted. */
export function createSmsServer({ isUnreachable, onSms }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(session, callback) {
      callback(isUnreachable() ? new Error('SMS gateway is set to unreachable') : undefined);
    },
    onData(stream, session, callback) {
      const [digits] = session.envelope.rcptTo[0].address.split('@');
      simpleParser(stream).then((mail) => {
        onSms({ msisdn: `+${digits}`, text: mail.text.trim() });
        callback();
      }, callback);
    },
  });
  return smtpServer.server;
}
