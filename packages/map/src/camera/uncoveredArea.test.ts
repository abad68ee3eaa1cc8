import { expect, it } from 'vitest';
import {
  addMargin,
  computeVehicleOffsetPx,
  limitInsets,
  NO_INSETS,
} from './uncoveredArea';

it('keeps insets that leave enough of the screen', () => {
  const insets = { top: 50, right: 0, bottom: 400, left: 0 };
  expect(limitInsets(insets, [400, 800])).toEqual(insets);
});

it('leaves a fifth of the screen under a full-height sheet', () => {
  const insets = { ...NO_INSETS, top: 50, bottom: 780 };
  expect(limitInsets(insets, [400, 800]).bottom).toBe(590);
});

it('shrinks a margin to half of a small uncovered area', () => {
  const margin = { top: 60, right: 0, bottom: 40, left: 0 };
  expect(addMargin({ ...NO_INSETS, bottom: 700 }, margin, [400, 800])).toEqual({
    ...NO_INSETS,
    top: 30,
    bottom: 720,
  });
});

it('centers the vehicle beside a landscape panel', () => {
  const [x] = computeVehicleOffsetPx({ ...NO_INSETS, left: 360 }, [840, 390]);
  expect(x).toBe(180);
});
