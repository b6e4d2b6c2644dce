export { ShareForecastScreen as default } from '../../../screens/spots/share-forecast-screen';
