import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from './toast';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.noAppForLink')));
}
