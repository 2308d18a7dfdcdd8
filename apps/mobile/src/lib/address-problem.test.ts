import { addressProblem } from './address-problem';

it.each(['https://journal.example', 'http://localhost:4000', 'http://127.0.0.1:4000', 'http://[::1]:4000'])(
  'accepts %s',
  (address) => expect(addressProblem(address)).toBeUndefined(),
);

it.each(['http://journal.example', 'http://localhost.journal.example', 'http://127.0.0.1@journal.example'])(
  'refuses %s',
  (address) => expect(addressProblem(address)).toContain('not encrypted'),
);

it('names the setting when there is no address', () =>
  expect(addressProblem('')).toContain('EXPO_PUBLIC_SERVER_URL'));
