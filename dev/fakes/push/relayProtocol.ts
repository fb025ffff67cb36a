import type { NotificationData } from '../../../src/utils/api/pushSchema';

/** A push as the relay stores it and as `GET /pushes?token=` lists it. */
export interface RelayedPush {
  id: string;
  token: string;
  title: string;
  body: string;
  data: NotificationData;
  collapseId: string;
}
