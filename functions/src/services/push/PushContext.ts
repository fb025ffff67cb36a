import type { PushSender } from '../../providers/push/PushSender';
import type { ServerContext } from '../../ServerContext';

export interface PushContext extends ServerContext {
  pushSender: PushSender;
}
