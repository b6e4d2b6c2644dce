export { HoursScreen as default } from '../screens/profile/hours-screen';
