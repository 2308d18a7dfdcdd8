import { expect, it } from 'vitest';
import { PAGE_BOX } from '../geometry';
import { photo, place, text } from '../testing/pictures';
import { freeSpotForText } from './text-box';

const MIDDLE = { x: 540, y: 720 };
const photoOf = (width, height) => place(photo({ width, height }), MIDDLE);
const startOf = (elements, inView = PAGE_BOX) => freeSpotForText(elements, inView, 80);

it('starts a text in the middle of the view, also on a backdrop', () => {
  expect(startOf([])).toEqual(MIDDLE);
  expect(startOf([photoOf(1080, 1440)])).toEqual(MIDDLE);
});

it('starts a text clear of a photo, where its words can be read', () => {
  const { y } = startOf([photoOf(600, 600)]);
  expect(y - 40).toBeGreaterThanOrEqual(1020);
  expect(y).toBeLessThan(1200);
});

it('stays in a view that a photo fills, but off another text', () => {
  const zoomed = { x: 340, y: 520, width: 400, height: 400 };
  expect(startOf([photoOf(600, 600)], zoomed)).toEqual(MIDDLE);
  const caption = place(text({ text: 'Tram', height: 60 }), MIDDLE);
  expect(startOf([photoOf(600, 600), caption], zoomed)).toEqual({ x: 540, y: 812 });
});
