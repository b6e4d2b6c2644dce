export { BlockedScreen as default } from '../screens/profile/blocked-screen';
