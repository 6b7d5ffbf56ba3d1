/** Keys of the queries that live updates change, or that several features share. */
export const queryKeys = {
  user: ['user'],
  subscription: ['subscription'],
  homes: ['homes'],
  openAlarms: ['openAlarms'],
  /** The prefix of everything that belongs to one home. */
  home: (homeId: string) => ['home', homeId],
  homeStatus: (homeId: string) => ['home', homeId, 'status'],
  members: (homeId: string) => ['home', homeId, 'members'],
  contacts: (homeId: string) => ['home', homeId, 'contacts'],
  presence: (homeId: string) => ['home', homeId, 'presence'],
  devices: (homeId: string) => ['home', homeId, 'devices'],
  testEligibility: (homeId: string) => ['home', homeId, 'testEligibility'],
  /** The prefix of the paged Event lists of one home. */
  eventPages: (homeId: string) => ['home', homeId, 'eventPages'],
  /** The prefix of every single device. */
  singleDevices: ['device'],
  device: (deviceId: string) => ['device', deviceId],
  liveReading: (deviceId: string) => ['liveReading', deviceId],
  /** The prefix of every single Event. */
  singleEvents: ['event'],
  event: (eventId: string) => ['event', eventId],
  timeline: (eventId: string) => ['timeline', eventId],
};
