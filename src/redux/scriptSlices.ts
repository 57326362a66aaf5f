export const scriptSlices = [] as const;
