export { NotificationsScreen as default } from '../screens/inbox/notifications-screen';
