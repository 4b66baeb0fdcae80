/** The modules under app/, which Metro collects at build time. */
export const routeContext = require.context('../app');
