// Where the development backend listens. Node, the preview and the phone's debug entry all import this file.

export const PROJECT_ID = 'demo-alcove';
export const HOST = '127.0.0.1';

/** Added to every port, so that several checkouts can run at once. */
export const PORT_OFFSET = Number(process.env.ALCOVE_PORT_OFFSET ?? 0);

/** The emulators' ports match firebase.dev.json. */
export const PORTS = {
  auth: 9099 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  hub: 4400 + PORT_OFFSET,
  smtp: 2525 + PORT_OFFSET,
  inbox: 2580 + PORT_OFFSET,
  media: 9000 + PORT_OFFSET,
  push: 9040 + PORT_OFFSET,
  preview: 5173 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
};

export function getServiceUrl(serviceName) {
  return `http://${HOST}:${PORTS[serviceName]}`;
}
