import type { Catalogue } from '../Catalogue';

export const send: Catalogue['send'] = {};
