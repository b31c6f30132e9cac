import { SignInScreen } from '@/features/auth';
import { useSignInInvite } from '@/features/invites';

/** Joins the two features here, because invites already imports auth. */
export default function SignInRoute() {
  const invitedApp = useSignInInvite();
  return <SignInScreen invitedAppName={invitedApp?.name} />;
}
