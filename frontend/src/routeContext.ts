/** The route files. Metro resolves `require.context` when it bundles. */
export const routeContext = require.context('../app', true, /\.tsx$/);
