export { SubscriptionScreen as default } from '../screens/plus/subscription-screen';
