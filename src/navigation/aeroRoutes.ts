export const aeroRoutes = {};
