import { account } from './account';
import { common } from './common';
import { pets } from './pets';
import { records } from './records';

export const en = {
  ...common,
  ...account,
  ...pets,
  ...records,
};
