export const scenarioSlices = [] as const;
