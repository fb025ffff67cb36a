import * as v from 'valibot';
import { createFilingCase } from '../../../test/fixtures/conciliationFixtures';
import { getFiling } from './filing';
import { createFilingPartiesSchema, createFilingPartiesValues } from './filingPartiesForm';

const values = createFilingPartiesValues(getFiling(createFilingCase()));

test.each([
  [['Anna Muster', 'Luca Muster'], ' luca  muster', 1],
  [['Anna Muster', 'Luca Muster'], 'Mia Muster', null],
  [['Anna Muster'], 'Anna Muster', null],
])('with tenants %j, the typed name %j has tenantIndex %s', (tenantNames, name, expectedIndex) => {
  const input = {
    ...values,
    hasNonSigningTenant: true,
    nonSigningAddress: { ...values.nonSigningAddress, name },
  };
  const { nonSigningTenant } = v.parse(createFilingPartiesSchema(tenantNames), input);
  expect(nonSigningTenant.tenantIndex).toBe(expectedIndex);
});
