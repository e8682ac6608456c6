export const { Accuracy } = jest.requireActual("expo-location");
export const { PermissionStatus } = jest.requireActual("expo");
export const getForegroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();
