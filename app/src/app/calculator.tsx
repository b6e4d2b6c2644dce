export { CalculatorScreen as default } from '../screens/profile/calculator-screen';
