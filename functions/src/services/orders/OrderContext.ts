import type { ServerContext } from '../../ServerContext';
import type { PaymentProvider } from './PaymentProvider';
import type { PostalPartner } from './PostalPartner';

export interface OrderProviders {
  paymentProvider: PaymentProvider;
  postalPartner: PostalPartner;
}

export type OrderContext = ServerContext & OrderProviders;
