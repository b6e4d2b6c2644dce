export { SpotReportsScreen as default } from '../../../screens/spots/spot-list-screens';
