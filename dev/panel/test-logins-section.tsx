import { useMutation } from '@tanstack/react-query';

import { ListGroup, ListRow, SectionHeader, Text, useShowError } from '@/shared/components';
import { useSignIn } from '@/shared/runtime';

import { useDevApi, useDevQuery } from './panel-hooks';

export function TestLoginsSection({ onSignedIn }: { onSignedIn: () => void }) {
  const devApi = useDevApi();
  const signIn = useSignIn();
  const showError = useShowError();
  const logins = useDevQuery('logins', devApi.listTestLogins);
  const emailCode = useDevQuery('email-code', async () => (await devApi.findEmailCode()) ?? null);
  const signInAs = useMutation({
    mutationFn: async (email: string) => signIn(await devApi.signIn(email)),
    onSuccess: onSignedIn,
    onError: showError,
  });

  return (
    <>
      <SectionHeader
        title="Test logins"
        description={`Last emailed code: ${emailCode.data ?? 'none'}`}
      />
      {logins.isError ? <Text color="error">The dev server is not answering yet.</Text> : null}
      <ListGroup>
        {logins.data?.map((login) => (
          <ListRow
            key={login.email}
            title={login.displayName}
            description={login.email}
            value={login.isModerator ? 'Moderator' : undefined}
            onPress={() => signInAs.mutate(login.email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
