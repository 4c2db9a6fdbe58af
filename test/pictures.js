// What stands for a picture in Jest: a description of it, between a JPEG's first and last markers.

const START = Buffer.from([0xff, 0xd8]);
const END = Buffer.from([0xff, 0xd9]);

/** By default, as a phone's camera saves it: large, on its side, and with the place. */
export function aPicture({
  shows = 'a label',
  width = 4032,
  height = 3024,
  exif = { sideways: true, gps: '55.63N 6.15W' },
} = {}) {
  return Buffer.concat([START, Buffer.from(JSON.stringify({ shows, width, height, exif })), END]);
}

export function readPicture(bytes) {
  const whole = START.equals(bytes.subarray(0, 2)) && END.equals(bytes.subarray(-2));
  if (!whole) throw new Error('Loading bitmap failed');
  return JSON.parse(Buffer.from(bytes.subarray(2, -2)).toString());
}
