function loadConfig(environment: Partial<NodeJS.ProcessEnv>) {
  jest.replaceProperty(process, 'env', environment as NodeJS.ProcessEnv);
  jest.isolateModules(() => jest.requireActual('../app.config'));
}

jest.mock('expo/config-plugins', () => ({ withAppDelegate: (config: unknown) => config }));

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'http://transit.example'])('a release build fails with the URL %s', (url) => {
  expect(() => loadConfig({ NODE_ENV: 'production', RUNCARD_SERVER_URL: url })).toThrow(
    'RUNCARD_SERVER_URL',
  );
});

test('a development build needs no server URL', () => {
  expect(() => loadConfig({ NODE_ENV: 'development' })).not.toThrow();
});
