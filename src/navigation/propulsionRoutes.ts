export const propulsionRoutes = {};
