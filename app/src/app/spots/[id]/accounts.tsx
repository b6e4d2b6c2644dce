export { SpotAccountsScreen as default } from '../../../screens/spots/spot-list-screens';
