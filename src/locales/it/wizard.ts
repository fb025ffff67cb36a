import type { Catalogue } from '../Catalogue';
import { wizardDetails } from './wizardDetails';
import { wizardLease } from './wizardLease';
import { wizardParties } from './wizardParties';
import { wizardResult } from './wizardResult';

export const wizard: Catalogue['wizard'] = {
  labelledText: '{{label}}: {{text}}',
  or: 'o',
  ...wizardLease,
  ...wizardResult,
  ...wizardDetails,
  ...wizardParties,
};
