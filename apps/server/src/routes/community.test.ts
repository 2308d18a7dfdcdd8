import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../testing/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const post = async (account, title) => (await account.call('POST', '/requests', { title, body: '' })).json();

it('counts a vote once a user, also when requests race', async () => {
  const [author, voter] = [await server.signUp(), await server.signUp()];
  const { id } = await post(author, 'Pockets that open');
  const vote = (account, method) => account.call(method, `/requests/${id}/vote`);
  await Promise.all([author, voter, voter, voter, author].map((account) => vote(account, 'PUT')));
  expect((await vote(voter, 'PUT')).json()).toMatchObject({ voteCount: 2, voted: true });
  await Promise.all([vote(voter, 'DELETE'), vote(voter, 'DELETE')]);
  expect((await vote(voter, 'DELETE')).json()).toMatchObject({ voteCount: 1, voted: false });
});

it('lists by votes or newest, a page at a time, and shows no address', async () => {
  const author = await server.signUp();
  const popular = await post(author, 'The popular one');
  for (let votes = 0; votes < 3; votes++)
    await (await server.signUp()).call('PUT', `/requests/${popular.id}/vote`);
  const newest = await post(author, 'The newest one');

  const first = async (query) =>
    (await author.call('GET', `/requests?limit=1&${query}`)).json().items.map(({ id }) => id);
  expect(await first('sort=votes')).toEqual([popular.id]);
  expect(await first('sort=newest')).toEqual([newest.id]);
  expect(await first('sort=newest&offset=1')).toEqual([popular.id]);
  expect((await author.call('GET', '/requests')).body).not.toContain('@example.com');
});

it('checks the form and keeps text as text', async () => {
  const author = await server.signUp();
  expect((await post(author, ' abcd ')).message).toContain('at least 5');
  expect(
    (await author.call('POST', '/requests', { title: 'A long one', body: 'x'.repeat(1001) })).statusCode,
  ).toBe(400);
  expect((await post(author, "<b>'; drop\0 table</b>")).title).toBe("<b>'; drop table</b>");
});

it('lets a curator alone set a status', async () => {
  const [author, curator] = [await server.signUp(), await server.signUp({ isCurator: true })];
  const path = `/curator/requests/${(await post(author, 'Wax seals that melt')).id}`;
  expect((await author.call('PATCH', path, { status: 'done' })).statusCode).toBe(403);
  expect((await curator.call('PATCH', path, { status: 'planned' })).json().status).toBe('planned');
});
