export const scriptRoutes = {};
