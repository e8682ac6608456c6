export const RADII_KM = [5, 25, 100];
export const DEFAULT_RADIUS_KM = 25;
