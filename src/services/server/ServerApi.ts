import type { EndpointName, EndpointRequest, EndpointResponse } from '../../utils/api/endpoints';

export interface ServerApi {
  /** Calls a Cloud Function as the install that owns `installToken`. Rejects with an `ApiError`. */
  callFunction<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
    installToken: string,
  ): Promise<EndpointResponse<Name>>;
}
