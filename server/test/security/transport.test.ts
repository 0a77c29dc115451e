import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import supertest from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';
import { createScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const FORWARDED_HTTPS = { 'X-Forwarded-Proto': 'https' };

describe('in production with a certificate', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'runcard-tls-'));
  afterAll(() => rm(directory, { recursive: true }));
  const { cert, private: key } = await generate(undefined, {
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const files = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  await writeFile(files.TLS_CERT_FILE, cert);
  await writeFile(files.TLS_KEY_FILE, key);
  const server = await useTestServer({ NODE_ENV: 'production', ...files });
  const url = server.url.replace('http', 'https');

  test('HTTPS is served, with HSTS', async () => {
    await supertest(url)
      .get('/health')
      .ca(cert)
      .expect(200)
      .expect('Strict-Transport-Security', /./);
  });

  test('a socket works over TLS', async () => {
    const socket = await openSocket({ url }, (await createScenario(server)).driver, { ca: cert });

    socket.send({ type: 'ping' });

    expect(await socket.takeEvent('pong')).toEqual({ type: 'pong' });
  });

  test('plain HTTP gets no response', async () => {
    await expect(server.request().get('/health')).rejects.toThrow();
  });
});

describe('in production behind a declared proxy', async () => {
  const server = await useTestServer({ NODE_ENV: 'production', TRUSTED_PROXIES: '127.0.0.1' });
  const { driver } = await createScenario(server);

  test('a request that the proxy received over HTTPS is served', async () => {
    await server.request(driver).get('/agency').set(FORWARDED_HTTPS).expect(200);
  });

  test.each([{}, { 'X-Forwarded-Proto': 'http' }])('headers %o are refused', async (headers) => {
    const { body } = await server.request(driver).get('/agency').set(headers);

    expect(body.code).toBe('tls_required');
  });

  test('a socket is accepted only over HTTPS', async () => {
    await expect(openSocket(server, driver)).rejects.toThrow('403');
    await expect(openSocket(server, driver, { headers: FORWARDED_HTTPS })).resolves.toBeDefined();
  });

  test('a load balancer can check health directly', async () => {
    await server.request().get('/health').expect(200);
  });
});

describe('in production, from an address that is not the declared proxy', async () => {
  const server = await useTestServer({ NODE_ENV: 'production', TRUSTED_PROXIES: '192.0.2.1' });

  test('X-Forwarded-Proto is ignored', async () => {
    const { body } = await server.request().get('/agency').set(FORWARDED_HTTPS);

    expect(body.code).toBe('tls_required');
  });
});

describe('with CORS_ORIGINS', async () => {
  const origin = 'https://console.example.org';
  const server = await useTestServer({ CORS_ORIGINS: `http://localhost:8081, ${origin}` });

  test('a listed origin may read responses and their ETag', async () => {
    const { headers } = await server.request().get('/health').set('Origin', origin);

    expect(headers['access-control-allow-origin']).toBe(origin);
    expect(headers['access-control-expose-headers']).toContain('ETag');
  });

  test('another origin may not', async () => {
    const { headers } = await server.request().get('/health').set('Origin', 'https://example.com');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
