export { SpotSessionsScreen as default } from '../../../screens/spots/spot-list-screens';
