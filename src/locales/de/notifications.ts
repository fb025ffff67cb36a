import type { Catalogue } from '../Catalogue';

export const notifications: Catalogue['notifications'] = {};
