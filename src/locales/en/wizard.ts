import { wizardDetails } from './wizardDetails';
import { wizardLease } from './wizardLease';
import { wizardParties } from './wizardParties';
import { wizardResult } from './wizardResult';

export const wizard = {
  labelledText: '{{label}}: {{text}}',
  or: 'or',
  ...wizardLease,
  ...wizardResult,
  ...wizardDetails,
  ...wizardParties,
} as const;
