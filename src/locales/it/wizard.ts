import type { Catalogue } from '../Catalogue';

export const wizard: Catalogue['wizard'] = {};
