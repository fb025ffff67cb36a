import type { Catalogue } from '../Catalogue';

export const cases: Catalogue['cases'] = {};
