export { VerificationScreen as default } from '../screens/plus/verification-screen';
