import type { Catalogue } from '../Catalogue';

export const conciliation: Catalogue['conciliation'] = {};
