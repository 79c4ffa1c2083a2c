import accounts from '../accounts.json';
import { obtainTokens } from '../demoSignIn';

export function AccountControls({ services, session }) {
  async function signInAs(email) {
    await session.signOut();
    await session.signIn(await obtainTokens(services.apiUrl, email));
  }
  return accounts.map(({ email, description }) => (
    <button key={email} title={description} onClick={() => signInAs(email)}>
      Sign in as {email}
    </button>
  ));
}
