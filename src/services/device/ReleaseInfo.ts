/** Values from the release configuration. */
export interface ReleaseInfo {
  version: string;
  operatorName: string;
  operatorAddress: string;
  operatorEmail: string;
}
