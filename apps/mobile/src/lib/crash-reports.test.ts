const mockSentry = { init: jest.fn(), captureException: jest.fn() };
jest.mock('@sentry/react-native', () => mockSentry);

function startWith(dsn) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  return require('./crash-reports');
}

const settled = () => new Promise((resolve) => setTimeout(resolve));

it('starts nothing without a DSN', async () => {
  startWith('').reportError(new Error('Export failed'));
  await settled();
  expect(mockSentry.init).not.toHaveBeenCalled();
});

it('reports an error without anything that the user wrote', async () => {
  const error = new Error('Export failed');
  startWith('https://key@sentry.example/1').reportError(error);
  await settled();
  expect(mockSentry.captureException).toHaveBeenCalledWith(error);

  const sent = mockSentry.init.mock.calls[0][0].beforeSend({
    breadcrumbs: [{ message: 'Dear diary' }],
    extra: { payload: 'Dear diary' },
    exception: {
      values: [
        { type: 'SyntaxError', value: 'Unexpected token, "Dear diary" is not valid JSON' },
        { type: 'TypeError', value: "Cannot read properties of null (reading 'Dear diary')" },
        { type: 'UnhandledRejection', value: 'Non-Error promise rejection captured with value: Dear diary' },
      ],
    },
  });
  expect(JSON.stringify(sent)).not.toContain('diary');
  expect(sent.exception.values[0].type).toBe('SyntaxError');
});
