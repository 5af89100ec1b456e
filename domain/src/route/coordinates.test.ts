import { milesBetween, parseCoordinates } from '.';

const willisTower = { lat: 41.878876, lng: -87.635915 };

test.each([
  '41.878876, -87.635915',
  ' 41.878876,-87.635915\n',
  '41.878876 −87.635915',
  '41.878876\t-87.635915',
  '(41.8788760, -87.6359150)',
  '41.878876° N, 87.635915° W',
  'geo:41.878876,-87.635915;u=35',
  'geo:0,0?q=41.878876,-87.635915(Willis+Tower)',
  'https://www.google.com/maps/@41.878876,-87.635915,17z',
  'https://www.google.com/maps/place/Willis+Tower/@41.9,-87.7,14z/data=!4m6!3m5!8m2!3d41.878876!4d-87.635915!16s',
  'https://www.google.com/maps/search/?api=1&query=41.878876%2C-87.635915',
  'https://www.google.com/maps/search/41.878876,+-87.635915?entry=tts',
  'maps.google.com/?q=loc:41.878876,-87.635915',
  'Willis Tower\nhttps://maps.apple.com/?address=233%20S%20Wacker&ll=41.878876,-87.635915&q=Willis%20Tower',
  'https://maps.apple.com/place?coordinate=41.878876,-87.635915&name=Marked%20Location',
  'https://www.openstreetmap.org/?mlat=41.878876&mlon=-87.635915#map=12/41.9/-87.7',
  'https://www.openstreetmap.org/#map=18/41.878876/-87.635915',
])('reads %j', text => expect(parseCoordinates(text)).toEqual(willisTower));

test('reads degrees, minutes and seconds', () => {
  expect(parseCoordinates(`41°52'30.0"N 87°37'30.0"W`)).toEqual({
    lat: 41.875,
    lng: -87.625,
  });
});

test.each([
  ['https://maps.app.goo.gl/AbC123', /short link.*copy the two numbers/],
  ['https://maps.apple/p/AbC123', /short link/],
  ['https://osm.org/go/ZUfJTq', /short link/],
  [
    'https://www.google.com/maps/search/233+S+Wacker+Dr',
    /link has no coordinates/,
  ],
  ['geo:0,0?q=233+S+Wacker+Dr', /link has no coordinates/],
  ['-122.33, 47.6', /Latitude comes first/],
  ['233 S Wacker Dr', /Paste a map link/],
  ['41.878876', /Paste a map link/],
  ['41,878876 -87,635915', /Paste a map link/],
])('says what to do about %j', (text, advice) => {
  expect(parseCoordinates(text)).toEqual({
    problem: expect.stringMatching(advice),
  });
});

test('a degree is 69.1 miles on a meridian, and half that along the 60th parallel', () => {
  expect(
    milesBetween({ lat: 40, lng: -83 }, { lat: 41, lng: -83 }),
  ).toBeCloseTo(69.1, 1);
  expect(
    milesBetween({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 }),
  ).toBeCloseTo(34.55, 1);
});
