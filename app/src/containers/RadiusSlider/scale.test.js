import { nextStop, toKm, toShare } from "./scale";

test("1–10 km takes half of the track", () => {
  expect([1, 10, 100].map(toShare)).toEqual([0, 0.5, 1]);
  expect([0, 0.5, 1].map(toKm)).toEqual([1, 10, 100]);
});

test("the buttons visit the thumb's stops, both ways", () => {
  const stops = [
    ...new Set(Array.from({ length: 201 }, (_, at) => toKm(at / 200))),
  ];
  expect(stops.map((km) => nextStop(km, 1))).toEqual([...stops.slice(1), 100]);
  expect(stops.map((km) => nextStop(km, -1))).toEqual([
    1,
    ...stops.slice(0, -1),
  ]);
  expect([nextStop(11, -1), nextStop(12, -1), nextStop(12, 1)]).toEqual([
    10, 10, 15,
  ]);
});
