/** Metro lists the route files here at build time. */
export const routeContext = require.context('./app', true, /\.tsx$/);
