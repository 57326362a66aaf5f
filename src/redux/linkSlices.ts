export const linkSlices = [] as const;
