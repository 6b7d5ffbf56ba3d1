/** Every route module. Only Metro implements `require.context`, so tests mock this file. */
export const routeContext = require.context('./app', true, /\.tsx$/);
