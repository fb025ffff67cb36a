import type { Catalogue } from '../Catalogue';

export const settings: Catalogue['settings'] = {};
