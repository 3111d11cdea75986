import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/errors';
import { StrandedPhotosNotice } from '../../components/inspection/StrandedPhotosNotice';
import { Button, Checkbox, Column, Notice, Screen, TextField } from '../../components/ui';
import { parseEmail } from '../../domain/credentials';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme';
import { SignInHero } from './SignInHero';
import { SignOutNotice } from './SignOutNotice';
import { useCodeRequest } from './useCodeRequest';

export function SignInScreen(): ReactElement {
  const t = useTranslation();
  const [emailInput, setEmailInput] = useState('');
  const [hasConsented, setHasConsented] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const request = useCodeRequest((email) =>
    router.push({ pathname: '/sign-in/code', params: { email } }),
  );
  const email = parseEmail(emailInput);
  const isEmailRejected = getErrorCode(request.error) === 'invalidEmail';

  function handleSubmit(): void {
    setIsSubmitted(true);
    // The keyboard can cover the checkbox, and the next screen avoids only one that opens later.
    if (email || !hasConsented) Keyboard.dismiss();
    if (email && hasConsented && !request.isPending) request.mutate(email);
  }

  return (
    <Screen
      footer={
        <>
          {request.isError && !isEmailRejected && (
            <Notice tone="danger" title={describeError(request.error, t, t.signIn.errors)} />
          )}
          <Button label={t.signIn.getCode} isLoading={request.isPending} onPress={handleSubmit} />
        </>
      }
    >
      <SignInHero />
      <SignOutNotice />
      <StrandedPhotosNotice />
      <TextField
        label={t.signIn.emailLabel}
        hint={t.signIn.emailHint}
        error={(isSubmitted && !email) || isEmailRejected ? t.signIn.errors.invalidEmail : null}
        value={emailInput}
        onChangeText={setEmailInput}
        onSubmitEditing={handleSubmit}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Column>
        <Checkbox
          label={t.signIn.consent}
          isChecked={hasConsented}
          error={isSubmitted && !hasConsented ? t.signIn.consentRequired : null}
          onChange={setHasConsented}
        />
        <Button
          label={t.signIn.privacyLink}
          variant="ghost"
          size="minimum"
          icon="shield-checkmark-outline"
          style={styles.privacyLink}
          onPress={() => router.push('/privacy')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyLink: {
    alignSelf: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    marginBottom: -spacing.lg,
  },
});
