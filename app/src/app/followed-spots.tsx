export { FollowedSpotsScreen as default } from '../screens/profile/followed-spots-screen';
