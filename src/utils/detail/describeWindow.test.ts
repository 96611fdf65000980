import {buildAnnouncement} from '../../../test/factories';
import {describeWindow, getWindowProgress} from './describeWindow';
import {toTimestamp} from '../koreanTime';

function parseJanuaryTime(dayAndTime) {
  return toTimestamp(...`2027-01-${dayAndTime}`.split(' '));
}

it.each([
  ['08 12:00', {}, 'Until applications open: 3 days left'],
  ['11 09:59', {}, 'Application period: Opens today 10:00'],
  ['11 10:00', {}, 'Until applications close: 4 days left'],
  ['15 16:59', {}, 'Application period: Closes today 17:00'],
  ['15 17:00', {}, 'Application period: Deadline was today 17:00'],
  ['15 23:00', {applyEndTime: null}, 'Application period: Closes today'],
  ['16 00:00', {}, 'Application period: Applications have closed'],
  [
    '13 12:00',
    {applyEnd: null},
    'See the announcement for the deadline: Open now',
  ],
  ['13 12:00', {applyStart: null}, 'Application period: See the announcement'],
  [
    '13 12:00',
    {sourceStatus: 'cancelled'},
    'Application period: Cancelled by the provider',
  ],
])(
  'describes the window on January %s with %j',
  (time, overrides, expected) => {
    const {caption, headline} = describeWindow(
      buildAnnouncement(overrides),
      parseJanuaryTime(time),
    );

    expect(`${caption}: ${headline}`).toBe(expected);
  },
);

it.each([
  ['08 12:00', {}, 0],
  ['13 13:30', {}, 0.5],
  ['15 18:00', {}, 1],
  ['16 00:00', {}, null],
  ['13 12:00', {applyEnd: null}, null],
])(
  'measures the progress on January %s with %j',
  (time, overrides, expected) => {
    expect(
      getWindowProgress(buildAnnouncement(overrides), parseJanuaryTime(time)),
    ).toBe(expected);
  },
);
