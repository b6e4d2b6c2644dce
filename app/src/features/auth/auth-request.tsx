import type { Tokens } from '@kitesurf/domain/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/app-error';
import { readData, type ApiClient } from '../../api/client';
import { useServices } from '../../api/services';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/tag';

/** A request whose tokens sign the rider in. */
export function useSignInRequest<Input>(
  send: (api: ApiClient, input: Input) => Promise<{ data?: Tokens }>,
): UseMutationResult<void, Error, Input> {
  const { publicApi, login } = useServices();
  return useMutation({
    mutationFn: async (input) => login.signIn(await readData(send(publicApi, input))),
  });
}

interface SubmitButtonProps {
  label: string;
  request: { error: Error | null; isPending: boolean };
  onPress: () => void;
}

export function SubmitButton({
  label,
  request: { error, isPending },
  onPress,
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = hasErrorCode(error, 'network', 'unavailable', 'internal');
  return (
    <>
      {error && (
        <Notice
          kind="danger"
          icon="alert"
          text={isUnreachable ? t('auth.unreachable') : describeError(error)}
        />
      )}
      <Button
        label={isUnreachable ? t('common.retry') : label}
        isBusy={isPending}
        onPress={onPress}
      />
    </>
  );
}
