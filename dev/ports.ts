import { mapValues } from 'es-toolkit';

export const DEMO_PROJECT_ID = 'demo-cavalletto';

const DEFAULT_PORTS = {
  expo: 8081,
  standIns: 8082,
  issuer: 8083,
  smtp: 8084,
  auth: 8085,
  firestore: 8086,
  functions: 8087,
  firestoreWebSocket: 8088,
  hub: 8089,
  logging: 8090,
  eventarc: 8091,
  tasks: 8092,
};

/** Shifts every port, so that several backends run side by side. Expo inlines it into the app. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const ports = mapValues(DEFAULT_PORTS, (port) => port + PORT_OFFSET);
