import { buildInviteUrl, getInviteStatus, parseInviteUrl } from './invite';

const link = { hospitalCode: 'ABC234', token: 'TOKEN234' };
const url = buildInviteUrl('https://wardlight.example', link);

test.each([url, `${url}/`, `${url}?source=chat`, ` ${url}\n`])('%j parses to its link', (text) => {
  expect(parseInviteUrl(text)).toEqual(link);
});

test.each(['https://wardlight.example/r/ABCDE23456', 'https://wardlight.example/invite/ABC234'])(
  '%s is not an invite link',
  (text) => {
    expect(parseInviteUrl(text)).toBeNull();
  },
);

test.each([
  [1, 999, 'open'],
  [1, 1000, 'expired'],
  [0, 999, 'used_up'],
])('with %i uses left, at %i ms of 1000, the status is %s', (usesLeft, nowMs, status) => {
  expect(getInviteStatus({ usesLeft, expiresAt: new Date(1000) }, new Date(nowMs))).toBe(status);
});
