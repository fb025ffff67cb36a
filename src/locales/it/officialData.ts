import type { Catalogue } from '../Catalogue';

export const officialData: Catalogue['officialData'] = {};
