import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  arbitraryConditions,
  buildScenario,
  getInstant,
  limitWindTo,
  TODAY,
} from '../test/scenarios';
import { getCompassDegrees, getCompassPoint } from './compass';
import { addDays } from './time';
import { assessDay, findNextWindow } from './windows';

const getVerdict = (options) => assessDay(buildScenario(options), TODAY).verdict;

test('the best window is the longest', () => {
  expect(getVerdict({ getWind: limitWindTo(8, 9, 13, 14, 15) }).window).toMatchObject({
    startsAt: getInstant('13:00'),
    endsAt: getInstant('16:00'),
  });
});

test('of equal windows the earlier is best', () => {
  expect(getVerdict({ getWind: limitWindTo(8, 9, 13, 14) }).window.startsAt).toEqual(
    getInstant('08:00'),
  );
});

test('free hours narrow the window', () => {
  expect(getVerdict({ weekdays: { fromHour: 12, toHour: 14 } }).window).toMatchObject({
    startsAt: getInstant('12:00'),
    endsAt: getInstant('14:00'),
  });
});

test.each([
  ['too-light', { getWind: limitWindTo(7, 8, 9), time: '16:00' }],
  ['too-short', { getWind: limitWindTo(12) }],
  ['too-strong', { getWind: () => ({ speedKn: 30 }) }],
  ['offshore', { getWind: () => ({ fromDeg: 180 }), shoreBearing: 0 }],
  ['above-level', { spotLevel: 'advanced' }],
  ['day-over', { time: '18:00' }],
  ['no-forecast', { getWind: () => ({ speedKn: null }) }],
  ['outside-free-hours', { weekdays: { fromHour: 19, toHour: 22 } }],
])('a day without a window gives the reason %s', (reason, options) => {
  expect(getVerdict(options)).toEqual({ ok: false, reason });
});

test('a spot with no range for the sport says so', () => {
  const scenario = buildScenario();
  scenario.rider.sport = 'wing';
  expect(assessDay(scenario, TODAY).verdict.reason).toBe('no-range');
});

test('the next window skips calm days', () => {
  expect(findNextWindow(buildScenario({ getWind: limitWindTo(60, 61) }), TODAY).startsAt).toEqual(
    addDays(getInstant('12:00'), 2),
  );
});

test('a window never holds a dark, finished or out-of-range hour, and ends by sunset', () => {
  fc.assert(
    fc.property(arbitraryConditions, (conditions) => {
      const { window } = getVerdict({ ...conditions, getWind: (hour) => conditions.winds[hour] });
      fc.pre(window !== undefined);
      expect(window.hours.length).toBeGreaterThanOrEqual(2);
      expect(window.startsAt >= getInstant('06:00') && window.endsAt < getInstant('17:40')).toBe(
        true,
      );
      expect(
        window.hours.filter(
          (hour) =>
            hour.speedKn < 15 || hour.speedKn > 25 || hour.endsAt <= getInstant(conditions.time),
        ),
      ).toEqual([]);
    }),
  );
});

test('rotating the wind, the shore and the ideal directions together changes no verdict', () => {
  function assessRotated({ winds, shoreBearing, dirs, ...conditions }, angle) {
    const rotate = (degrees) => (degrees === null ? null : (degrees + angle) % 360);
    const scenario = buildScenario({
      ...conditions,
      getWind: (hour) => winds[hour],
      shoreBearing: rotate(shoreBearing),
      dirs: dirs.map((point) => getCompassPoint(rotate(getCompassDegrees(point)))),
    });
    scenario.series.fromDeg = scenario.series.fromDeg.map(rotate);
    const { hours, verdict } = assessDay(scenario, TODAY);
    return [
      verdict.reason,
      verdict.window?.startsAt,
      hours.map((hour) => [hour.isGood, hour.shoreAngle, hour.cautions]),
    ];
  }
  fc.assert(
    fc.property(arbitraryConditions, fc.nat(15), (conditions, stepCount) => {
      expect(assessRotated(conditions, stepCount * 22.5)).toEqual(assessRotated(conditions, 0));
    }),
  );
});
