/** A `demo-` project id makes the Firebase CLI and SDKs refuse to reach any real project. */
export const PROJECT_ID = 'demo-dayround';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports match firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  vendorServer: 4010,
  metro: 8081,
  preview: 5173,
};
