export const aeroSlices = [] as const;
