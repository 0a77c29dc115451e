import { abbreviateRouteName } from './routeName';

test.each([
  ['12', '12'],
  ['Purple', 'Purple'],
  ['Downtown', 'Dow'],
  ['East Wabash / East Locust', 'EWEL'],
  ['North 19th Street', 'N19S'],
])('abbreviates the route name "%s" as "%s"', (routeName, expected) => {
  expect(abbreviateRouteName(routeName)).toBe(expected);
});
