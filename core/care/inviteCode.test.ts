import { expect, test } from 'vitest';
import { parseInviteLink } from './inviteCode';
import { joinDefinition } from './schemas';

test.each([
  'acde fghj',
  'https://pets.example.com/app/join?code=ACDEFGHJ',
  'Join with the code ACDEFGHJ: http://127.0.0.1:3000/app/join?code=ACDEFGHJ',
])('the join form reads the code from %j', (code) => {
  expect(joinDefinition.schema.parse({ code })).toEqual({ code: 'ACDEFGHJ' });
});

test.each(['96385074', 'https://example.com/offer?code=ACDEFGHJ'])('%s is not an invite link', (text) => {
  expect(parseInviteLink(text)).toBeUndefined();
});
