import { AxiosError } from 'axios';

import { createHttpSender } from './http';

function sendTo(status, data, contentType = 'application/json') {
  const send = createHttpSender('https://runcard.example', async (config) => {
    const response = {
      status,
      data,
      config,
      statusText: '',
      headers: { 'content-type': contentType },
    };
    if (status >= 400) throw new AxiosError('Failed', undefined, config, undefined, response);
    return response;
  });
  return send({ url: '/sync' });
}

test('a problem document is a refusal', async () => {
  expect(await sendTo(403, { code: 'account_disabled', detail: 'Disabled.' })).toEqual({
    isOk: false,
    failure: { kind: 'refused', status: 403, code: 'account_disabled', detail: 'Disabled.' },
  });
});

test.each([
  ['a server fault', 500, { code: 'internal_error' }, 'application/problem+json'],
  ['a proxy’s 401 page', 401, '<html></html>', 'text/html'],
  ['a captive portal’s 200 page', 200, '<html></html>', 'text/html'],
])('%s means that the server is unreachable', async (_name, ...response) => {
  expect(await sendTo(...response)).toEqual({ isOk: false, failure: { kind: 'unreachable' } });
});
