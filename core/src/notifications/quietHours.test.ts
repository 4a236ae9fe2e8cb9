import { describe, expect, it } from 'vitest';
import { getSendTimeMs } from './quietHours';

const NIGHT = {
  quietHoursEnabled: true,
  quietStart: '22:00',
  quietEnd: '07:00',
  timeZone: 'Europe/Berlin',
};

function getSendTime(time, overrides = {}) {
  return new Date(getSendTimeMs(Date.parse(time), { ...NIGHT, ...overrides }));
}

describe('quiet hours from 22:00 to 07:00', () => {
  it.each([
    '2027-01-07T22:00:00+01:00',
    '2027-01-07T23:00:00+01:00',
    '2027-01-08T00:00:00+01:00',
    '2027-01-08T06:59:59+01:00',
  ])('holds a notification created at %s until 07:00', (time) => {
    expect(getSendTime(time)).toEqual(new Date('2027-01-08T07:00+01:00'));
  });

  it.each(['2027-01-07T21:59:59+01:00', '2027-01-08T07:00:00+01:00', '2027-01-08T12:34:56+01:00'])(
    'does not hold a notification created at %s',
    (time) => {
      expect(getSendTime(time)).toEqual(new Date(time));
    },
  );

  it('holds nothing when turned off', () => {
    expect(getSendTime('2027-01-07T23:00+01:00', { quietHoursEnabled: false })).toEqual(
      new Date('2027-01-07T23:00+01:00'),
    );
  });

  it.each([
    ['Europe/London', '2027-01-08T07:00Z'],
    ['Asia/Kathmandu', '2027-01-08T01:15Z'],
    ['America/New_York', '2027-01-07T22:30Z'],
  ])('uses the wall clock of %s', (timeZone, expected) => {
    expect(getSendTime('2027-01-07T22:30Z', { timeZone })).toEqual(new Date(expected));
  });

  it('ends at 07:00 summer time after the clocks go forward', () => {
    expect(getSendTime('2027-03-27T23:00+01:00')).toEqual(new Date('2027-03-28T07:00+02:00'));
  });

  it('ends at 07:00 winter time after the clocks go back', () => {
    expect(getSendTime('2027-10-30T23:00+02:00')).toEqual(new Date('2027-10-31T07:00+01:00'));
  });
});

it('ends at 03:00 when the clocks skip a quietEnd of 02:30', () => {
  expect(getSendTime('2027-03-27T23:00+01:00', { quietEnd: '02:30' })).toEqual(
    new Date('2027-03-28T03:00+02:00'),
  );
});

it('ends at the first 02:30 when the clocks repeat it', () => {
  expect(getSendTime('2027-10-30T23:00+02:00', { quietEnd: '02:30' })).toEqual(
    new Date('2027-10-31T02:30+02:00'),
  );
});

it('holds within a period that does not cross midnight', () => {
  expect(getSendTime('2027-01-07T13:10+01:00', { quietStart: '12:00', quietEnd: '14:00' })).toEqual(
    new Date('2027-01-07T14:00+01:00'),
  );
});

it('holds nothing when quietStart equals quietEnd', () => {
  expect(getSendTime('2027-01-07T22:00+01:00', { quietEnd: '22:00' })).toEqual(
    new Date('2027-01-07T22:00+01:00'),
  );
});
