import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
import { Button, FormIntro, Header, Notice, Screen, showToast, Text } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { SIGN_IN_CODE_LENGTH } from '../../domain/credentials';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeRequest } from './useCodeRequest';

const INVALIDATED_CODE_ERRORS: RequestErrorCode[] = ['expiredSignInCode', 'tooManyCodeAttempts'];

export function CodeScreen(): ReactElement {
  const t = useTranslation();
  const { api, session } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState('');
  const [inputKey, setInputKey] = useState(0);
  const [resendCount, setResendCount] = useState(0);

  function clearCode(): void {
    setCode('');
    setInputKey((key) => key + 1);
  }

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const body = { email, code: enteredCode };
      const { token, account } = await api.request((client) =>
        client.POST('/auth/verify', { body }),
      );
      await session.signIn(token, account);
    },
    onError(error) {
      if (getErrorCode(error) === 'wrongSignInCode') clearCode();
    },
  });
  const resending = useCodeRequest(() => {
    verification.reset();
    clearCode();
    setResendCount((count) => count + 1);
    showToast(t.signIn.code.resent);
  });

  function submitCode(enteredCode: string): void {
    resending.reset();
    verification.mutate(enteredCode);
  }

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && !verification.isPending) submitCode(newCode);
  }

  if (!email) return <Redirect href="/sign-in" />;
  const error = resending.error ?? verification.error;
  const verificationErrorCode = getErrorCode(verification.error);
  const isCodeInvalidated = INVALIDATED_CODE_ERRORS.includes(verificationErrorCode);
  return (
    <Screen
      header={<Header title={t.signIn.code.header} />}
      footer={
        <Button
          label={t.signIn.code.submit}
          isDisabled={isCodeInvalidated || code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormIntro icon="mail-unread-outline" title={t.signIn.code.title}>
        {t.signIn.code.sentTo}
        {'\n'}
        <Text variant="label">{email}</Text>
      </FormIntro>
      <CodeInput
        key={inputKey}
        isInvalid={verificationErrorCode === 'wrongSignInCode' && code === ''}
        onCodeChange={handleCodeChange}
      />
      {error ? (
        <Notice tone="danger" title={describeError(error, t, t.signIn.errors)} />
      ) : (
        <Text variant="detail" color="textSecondary" isCentered>
          {t.signIn.code.hint}
        </Text>
      )}
      <ResendButton
        key={`resend-${resendCount}`}
        isCodeInvalidated={isCodeInvalidated}
        isLoading={resending.isPending}
        onPress={() => resending.mutate(email)}
      />
    </Screen>
  );
}
