export const proRoutes = {};
