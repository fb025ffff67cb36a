import { cases } from './cases';
import { common } from './common';
import { conciliation } from './conciliation';
import { notifications } from './notifications';
import { officialData } from './officialData';
import { send } from './send';
import { settings } from './settings';
import { wizard } from './wizard';

export const de = {
  common,
  wizard,
  send,
  cases,
  conciliation,
  officialData,
  notifications,
  settings,
};
