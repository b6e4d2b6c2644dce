import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResetForm } from '../../features/auth/reset-form';
import { SignInForm } from '../../features/auth/sign-in-form';
import { SignUpForm } from '../../features/auth/sign-up-form';
import { Button } from '../../ui/button';
import { Column, Heading } from '../../ui/layout';
import { Scene, Shade } from '../../ui/scene';
import { FormBody, Page } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FIXED_COLORS, RADII } from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';

const FORMS = { signIn: SignInForm, signUp: SignUpForm, reset: ResetForm };
const DAYTIME_SCENE_ID = '000002';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<keyof typeof FORMS>('signIn');
  useBackButton(mode !== 'signIn', () => setMode('signIn'));

  const Form = FORMS[mode];
  return (
    <Page>
      <FormBody>
        <Column style={styles.hero}>
          <Scene id={DAYTIME_SCENE_ID} shape="wide" />
          <Shade edge="bottom" />
          <Text variant="display" color={FIXED_COLORS.white}>
            {t('common.appName')}
          </Text>
          <Text variant="label" color={FIXED_COLORS.white}>
            {t('auth.tagline')}
          </Text>
        </Column>
        <Heading title={t(`auth.${mode}`)} />
        <Form />
        {mode === 'signIn' ? (
          <Column gap={4}>
            <Button
              variant="secondary"
              label={t('auth.signUp')}
              onPress={() => setMode('signUp')}
            />
            <Button
              variant="link"
              label={t('auth.forgotPassword')}
              onPress={() => setMode('reset')}
            />
          </Column>
        ) : (
          <Button variant="link" label={t('auth.backToSignIn')} onPress={() => setMode('signIn')} />
        )}
      </FormBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: 16,
    paddingTop: 124,
    borderRadius: RADII.large,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.brand,
  },
});
