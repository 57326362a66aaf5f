export const scenarioRoutes = {};
