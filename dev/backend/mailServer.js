// The SMTP stand-in. It prints each sign-in code, and serves the received mail as JSON: GET /?to=<address>.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {getServiceUrl, HOST, PORTS} from '../addresses.js';

/** Mail to this domain is rejected, to exercise a failing mail server. */
const REJECTED_DOMAIN = 'undeliverable.example';

const receivedMail = [];

async function storeMail(stream, session) {
  const {subject, text} = await PostalMime.parse(await buffer(stream));
  const code = text.match(/\b\d{6}\b/)?.[0];
  for (const {address} of session.envelope.rcptTo) {
    receivedMail.unshift({to: address, subject, text, code});
    console.log(`Sign-in code for ${address}: ${code}`);
  }
}

function serveInbox(request, response) {
  const recipient = new URL(request.url, getServiceUrl('inbox')).searchParams.get('to');
  response.writeHead(200, {
    'content-type': 'application/json',
    'access-control-allow-origin': getServiceUrl('preview'),
  });
  response.end(JSON.stringify(receivedMail.filter(mail => !recipient || mail.to === recipient)));
}

export async function startMailServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, callback) =>
      callback(
        address.endsWith(`@${REJECTED_DOMAIN}`)
          ? new Error(`domain "${REJECTED_DOMAIN}" is rejected`)
          : null,
      ),
    onData: (stream, session, callback) => storeMail(stream, session).then(callback, callback),
  });
  await once(smtpServer.listen(PORTS.smtp, HOST), 'listening');
  await once(createServer(serveInbox).listen(PORTS.inbox, HOST), 'listening');
}
