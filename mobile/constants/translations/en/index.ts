import { account } from './account';
import { attachments } from './attachments';
import { care } from './care';
import { common } from './common';
import { community } from './community';
import { drugs } from './drugs';
import { expenses } from './expenses';
import { health } from './health';
import { kitchen } from './kitchen';
import { ownership } from './ownership';
import { pets } from './pets';
import { records } from './records';
import { recovery } from './recovery';
import { spreadsheets } from './spreadsheets';

export const en = {
  ...common,
  ...account,
  ...pets,
  ...records,
  ...recovery,
  ...care,
  ...health,
  ...drugs,
  ...expenses,
  ...spreadsheets,
  ...kitchen,
  ...community,
  ...ownership,
  ...attachments,
};
