export const propulsionSlices = [] as const;
