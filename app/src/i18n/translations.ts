import { getLocales } from 'expo-localization';
import i18next, { type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './strings/account';
import { auth } from './strings/auth';
import { chat, notifications } from './strings/chat';
import { cities, common, time } from './strings/common';
import { errors, validation } from './strings/errors';
import { forecast } from './strings/forecast';
import { gear } from './strings/gear';
import { moderation } from './strings/moderation';
import { places } from './strings/places';
import { plus, trips, verification } from './strings/plus';
import { media, profile, riders } from './strings/profile';
import { reports, spotAccounts } from './strings/reports';
import { safety } from './strings/safety';
import { checkIn, sessions } from './strings/sessions';
import { spots } from './strings/spots';

/** Each string is a pair, `[English, Portuguese]`, so neither language can lack one. */
interface StringTree {
  [key: string]: readonly [string, string] | StringTree;
}

const STRINGS = {
  account,
  auth,
  chat,
  checkIn,
  cities,
  common,
  errors,
  forecast,
  gear,
  media,
  moderation,
  notifications,
  places,
  plus,
  profile,
  reports,
  riders,
  safety,
  sessions,
  spotAccounts,
  spots,
  time,
  trips,
  validation,
  verification,
} satisfies StringTree;

type Translated<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends readonly string[] ? string : Translated<Tree[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translated<typeof STRINGS> };
  }
}

function isPair(value: StringTree[string]): value is readonly [string, string] {
  return Array.isArray(value);
}

function selectLanguage(tree: StringTree, index: 0 | 1): ResourceKey {
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [
      key,
      isPair(value) ? value[index] : selectLanguage(value, index),
    ]),
  );
}

export function initializeTranslations(): void {
  void i18next.use(initReactI18next).init({
    showSupportNotice: false,
    lng: getLocales()[0].languageCode === 'pt' ? 'pt' : 'en',
    resources: {
      en: { translation: selectLanguage(STRINGS, 0) },
      pt: { translation: selectLanguage(STRINGS, 1) },
    },
    // React renders strings as text, so escaping here would show entities.
    interpolation: { escapeValue: false },
  });
}
