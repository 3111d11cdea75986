import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/errors';
import { Button, FormIntro, Header, Notice, Screen, TextField } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { parseInviteCode } from '../../domain/credentials';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { textVariants } from '../../theme';

export function JoinStationScreen(): ReactElement {
  const t = useTranslation();
  const { join } = t.station.setup;
  const { api } = useServices();
  const [input, setInput] = useState('');
  const [hasWrongLength, setHasWrongLength] = useState(false);
  const joining = useAccountMutation((inviteCode: string) =>
    api.request((client) => client.POST('/stations/join', { body: { inviteCode } })),
  );
  const isUnknownCode = getErrorCode(joining.error) === 'unknownInviteCode';

  function getFieldError(): string | null {
    if (hasWrongLength) return join.wrongLength;
    return isUnknownCode ? join.unknownCode : null;
  }

  function handleChange(newInput: string): void {
    setInput(newInput);
    setHasWrongLength(false);
    if (joining.isError) joining.reset();
  }

  function handleSubmit(): void {
    const inviteCode = parseInviteCode(input);
    setHasWrongLength(inviteCode === null);
    if (inviteCode && !joining.isPending) joining.mutate(inviteCode);
  }

  return (
    <Screen
      header={<Header title={join.header} />}
      footer={<Button label={join.submit} isLoading={joining.isPending} onPress={handleSubmit} />}
    >
      <FormIntro icon="people-outline" title={join.heading}>
        {join.intro}
      </FormIntro>
      <TextField
        label={join.codeLabel}
        hint={join.codeHint}
        error={getFieldError()}
        value={input}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        style={styles.code}
      />
      {joining.isError && !isUnknownCode && (
        <Notice tone="danger" title={describeError(joining.error, t)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: textVariants.headline.fontFamily,
    fontSize: textVariants.headline.fontSize,
    letterSpacing: 2,
  },
});
