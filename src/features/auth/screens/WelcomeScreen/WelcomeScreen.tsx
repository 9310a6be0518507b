import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, FormField, FormScreen, Text, Touchable } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { AddressField } from '../../components/fields';
import { Hero } from './Hero';
import { Sky } from './Sky';
import { useInviteForm } from './useInviteForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { form, needsAddress, suggestAddressFrom, paste, submit } = useInviteForm();
  const isCramped = useIsCramped();
  // Two buttons on top of the keyboard would leave a small phone no room for the field.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  const buttons = (
    <>
      <Button
        label={t('auth.welcome.continue')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      {!isTyping && (
        <Button
          label={t('auth.welcome.haveAccount')}
          variant="plain"
          size="medium"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </>
  );

  return (
    <FormScreen background={<Sky />} footer={buttons}>
      <Hero isFormTall={needsAddress} />
      <FormField
        control={form.control}
        name="invite"
        label={t('auth.welcome.invite')}
        placeholder={isCramped ? undefined : t('auth.welcome.invitePlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={needsAddress ? 'next' : 'go'}
        submitBehavior={needsAddress ? 'submit' : 'blurAndSubmit'}
        onChangeText={suggestAddressFrom}
        onSubmitEditing={needsAddress ? () => form.setFocus('address') : submit}
        trailing={
          <Touchable className="justify-center px-3" onPress={() => void paste()}>
            <Text variant="small" weight="medium" tone="action">
              {t('auth.welcome.paste')}
            </Text>
          </Touchable>
        }
      />
      {needsAddress && (
        <AddressField
          control={form.control}
          name="address"
          hint={t('auth.welcome.addressHint')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  );
}
