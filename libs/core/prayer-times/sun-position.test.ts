import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import { calculateSunPosition } from '.';

test.each([
  [32.616, 44.024, '2024-03-21T05:00Z'],
  [51.5074, -0.1278, '2027-06-21T18:30Z'],
  [-33.87, 151.21, '2040-01-10T23:00Z'],
  [69.6492, 18.9553, '2059-12-21T01:00Z'],
])(
  'the sun at %d, %d on %s is within 0.005° of astronomy-engine',
  (latitude, longitude, instant) => {
    const date = new Date(instant);
    const observer = new Observer(latitude, longitude, 0);
    const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
    const { azimuth, altitude } = Horizon(date, observer, ra, dec);
    expect(
      calculateSunPosition({ latitude, longitude }, date.getTime()),
    ).toEqual({
      azimuth: expect.closeTo(azimuth, 2),
      altitude: expect.closeTo(altitude, 2),
    });
  },
);
