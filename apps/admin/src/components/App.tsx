import { useState } from 'react';
import { signOut, useToken } from '../lib/session';
import { AssetsArea } from './assets/AssetsArea';
import { RequestsArea } from './requests/RequestsArea';
import { SignIn } from './SignIn';
import { TemplatesArea } from './templates/TemplatesArea';
import { Button } from './ui/Button';

const AREAS = { Assets: AssetsArea, Templates: TemplatesArea, Requests: RequestsArea };
type AreaName = keyof typeof AREAS;

export function App() {
  const signedIn = useToken(({ token }) => token !== null);
  const [shown, setShown] = useState<AreaName>('Assets');
  const Area = AREAS[shown];
  return (
    <div className="mx-auto flex max-w-6xl flex-col gap-4 p-4">
      <header className="flex flex-wrap items-center gap-2">
        <h1 className="grow text-2xl font-bold">Collection Admin</h1>
        {signedIn && (
          <nav className="flex flex-wrap">
            {(Object.keys(AREAS) as AreaName[]).map((name) => (
              <Button
                key={name}
                variant={name === shown ? 'tinted' : 'plain'}
                aria-current={name === shown}
                onClick={() => setShown(name)}
              >
                {name}
              </Button>
            ))}
            <Button variant="plain" onClick={() => void signOut()}>
              Sign out
            </Button>
          </nav>
        )}
      </header>
      <main className="flex flex-col gap-4">{signedIn ? <Area /> : <SignIn />}</main>
    </div>
  );
}
