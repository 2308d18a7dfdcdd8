import { useMutation } from '@tanstack/react-query';
import { backend, useToken } from '../lib/session';
import { Button } from './ui/Button';
import { Failure } from './ui/Failure';
import { Labelled } from './ui/Labelled';

async function signIn(form: FormData): Promise<void> {
  const { token, user } = await backend.signIn({
    email: String(form.get('email')),
    password: String(form.get('password')),
  });
  if (!user.isCurator)
    throw new Error('This account is not a curator. The server’s operator can make it one.');
  useToken.setState({ token });
}

export function SignIn() {
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn });
  return (
    <form
      className="card mx-auto flex w-full max-w-sm flex-col gap-3"
      onSubmit={(event) => {
        event.preventDefault();
        mutate(new FormData(event.currentTarget));
      }}
    >
      <Labelled label="E-mail">
        <input name="email" inputMode="email" autoComplete="email" required className="control" />
      </Labelled>
      <Labelled label="Password">
        <input name="password" type="password" autoComplete="current-password" required className="control" />
      </Labelled>
      <Failure error={error} />
      <Button type="submit" variant="filled" disabled={isPending}>
        Sign in
      </Button>
    </form>
  );
}
