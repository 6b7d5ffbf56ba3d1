export * from './api-schema';
// `Event` and `Error` are also global names, so the app uses these aliases.
export type { Event as DeviceEvent, Error as ErrorBody } from './api-schema';
export type { Route, RouteInput, RouteOutput } from './route';
