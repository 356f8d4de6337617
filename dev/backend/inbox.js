import {getServiceUrl} from '../addresses.js';

/** Returns the mail that the SMTP stand-in received for `email`, newest first, as `{to, subject, text, code}`. */
export async function readInbox(email) {
  const response = await fetch(`${getServiceUrl('inbox')}/?to=${encodeURIComponent(email)}`);
  return response.json();
}
