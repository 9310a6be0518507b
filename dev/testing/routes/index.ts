export { EXAMPLES, ROUTE_NAMES, type Example, type RouteName } from './examples';
export { setScene, type Scene, type SceneServer } from './scene';
export { sendExample } from './sendExample';
export { SEARCH, spoil, wrongValues } from './spoil';
