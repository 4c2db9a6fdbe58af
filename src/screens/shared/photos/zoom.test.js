import { MAX_ZOOM, moveBetween, moved, WHOLE } from './zoom';

// It fits at 300 by 400.
const picture = { width: 1500, height: 2000 };
const frame = { width: 300, height: 600 };
const move = (position, how) => moved(position, how, picture, frame);
const at = (x, y) => ({ x, y });

test('a pinch keeps what is between the fingers there', () => {
  const pinch = moveBetween([at(40, 20), at(60, 20)], [at(10, 20), at(90, 20)]);
  expect(move(WHOLE, pinch)).toEqual({ zoom: 4, x: -150, y: -60 });
});

test('a drag follows the finger as far as the picture’s edge', () => {
  const zoomed = move(WHOLE, { factor: 2 });
  expect(move(zoomed, moveBetween([at(0, 0)], [at(30, -40)]))).toEqual({ zoom: 2, x: 30, y: -40 });
  expect(move(zoomed, { to: at(900, -900) })).toEqual({ zoom: 2, x: 150, y: -100 });
});

test('the zoom stays between the whole picture and its limit', () => {
  const closest = move(WHOLE, { factor: 100, from: at(100, 100) });
  expect(closest).toEqual({ zoom: MAX_ZOOM, x: -700, y: -700 });
  const whole = move(closest, { factor: 0 });
  expect([whole.zoom, Math.abs(whole.x), Math.abs(whole.y)]).toEqual([1, 0, 0]);
});
