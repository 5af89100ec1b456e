import fc from 'fast-check';
import { milesBetween, optimizeRoute, routeMiles } from '.';

const shop = { lat: 40, lng: -83 };
const near = (middle: number) =>
  fc.integer({ min: -300, max: 300 }).map(step => middle + step / 1000);
const point = fc.record({ lat: near(shop.lat), lng: near(shop.lng) });
const mostly = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 4 }, fc.constant(rare));
const window = fc.constantFrom('AM', 'PM');

const days = (minLength: number, maxLength: number) =>
  fc
    .oneof(
      ...[
        fc.record({
          window: fc.constant('AM'),
          point,
          isMovable: fc.constant(true),
        }),
        fc.record({ window, point, isMovable: fc.constant(true) }),
        fc.record({
          window,
          point: mostly(point, null),
          isMovable: mostly(fc.constant(true), false),
        }),
      ].map(stop => fc.array(stop, { minLength, maxLength, size: 'max' })),
    )
    .map(stops =>
      stops
        .map((stop, id) => ({ ...stop, id }))
        .sort((a, b) => a.window.localeCompare(b.window)),
    );

const holds = (arbitrary, check, numRuns = 150) =>
  fc.assert(fc.property(arbitrary, check), { seed: 4, numRuns });

const isFree = stop => stop.isMovable && stop.point;

const choicesFor = (stops, order) => {
  const slot = stops[order.length];
  return isFree(slot)
    ? stops.filter(
        stop =>
          isFree(stop) && stop.window === slot.window && !order.includes(stop),
      )
    : [slot];
};

function nearestStopOrder(stops) {
  const order = [];
  for (
    let here = shop;
    order.length < stops.length;
    here = order.at(-1).point ?? here
  ) {
    order.push(
      choicesFor(stops, order).sort(
        (a, b) => milesBetween(here, a.point) - milesBetween(here, b.point),
      )[0],
    );
  }
  return order;
}

function fewestMiles(stops, order = [], here = shop) {
  if (order.length === stops.length) return milesBetween(here, shop);
  return Math.min(
    ...choicesFor(stops, order).map(
      stop =>
        milesBetween(here, stop.point ?? here) +
        fewestMiles(stops, [...order, stop], stop.point ?? here),
    ),
  );
}

test('up to 8 stops, the route is as short as the best of all orders', () => {
  const isBest = stops =>
    expect(routeMiles(shop, optimizeRoute(shop, stops))).toBeCloseTo(
      fewestMiles(stops),
      5,
    );
  holds(days(0, 7), isBest);
  holds(days(8, 8), isBest, 15);
});

test('any day keeps AM before PM and its fixed stops in place, and leaves nearest-stop order only for a shorter one', () => {
  holds(days(0, 30), stops => {
    const route = optimizeRoute(shop, stops);
    const nearest = nearestStopOrder(stops);
    const frame = order =>
      order.map(stop => (isFree(stop) ? stop.window : stop.id));

    expect(new Set(route).size).toBe(stops.length);
    expect(frame(route)).toEqual(frame(stops));
    expect(routeMiles(shop, route)).toBeLessThanOrEqual(
      routeMiles(shop, stops) + 1e-5,
    );
    if (routeMiles(shop, route) >= routeMiles(shop, nearest)) {
      expect(route).toEqual(nearest);
    }
  });
});

test('a morning stop comes first, however far and however it was listed', () => {
  const [afternoon, morning] = [
    { window: 'PM', point: { lat: 40.01, lng: -83 }, isMovable: true },
    { window: 'AM', point: { lat: 41, lng: -83 }, isMovable: true },
  ] as const;
  expect(optimizeRoute(shop, [afternoon, morning])).toEqual([
    morning,
    afternoon,
  ]);
});

test('thirty stops along two streets are driven up one and down the other', () => {
  const street = (lng: number) =>
    Array.from({ length: 15 }, (_, house) => ({
      window: 'AM' as const,
      point: { lat: 40.02 + house / 50, lng },
      isMovable: true,
    }));
  const [east, west] = [street(-82.99), street(-83.01)];
  const loop = routeMiles(shop, [...east, ...[...west].reverse()]);

  expect(
    routeMiles(shop, nearestStopOrder([...east, ...west])),
  ).toBeGreaterThan(loop * 1.2);
  expect(routeMiles(shop, optimizeRoute(shop, [...east, ...west]))).toBeCloseTo(
    loop,
    1,
  );
});
