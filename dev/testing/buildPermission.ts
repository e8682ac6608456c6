import { type PermissionResponse, PermissionStatus } from "expo";

export function buildPermission(status: `${PermissionStatus}`): PermissionResponse {
  return {
    status: status as PermissionStatus,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: status !== PermissionStatus.DENIED,
    expires: "never",
  };
}
