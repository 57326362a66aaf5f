export const ProSection = () => null;
