import path from 'node:path';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

const commaSeparatedList = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .default([]);

const storageSettingsSchema = z.object({
  DATABASE_URL: z.string('is not set').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATA_DIRECTORY: z.string().default('data'),
});

const serverSettingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  JWT_SECRET: z.string('is not set'),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: commaSeparatedList.refine(isProxyList, 'must list IP addresses or subnets'),
  CORS_ORIGINS: commaSeparatedList.refine(
    (origins) => origins.every(isOrigin),
    'must list origins such as https://console.example.org',
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type ServerSettings = z.output<typeof serverSettingsSchema>;
export type Config = ReturnType<typeof loadConfig>;

/** Reads the settings that the admin commands share with the server. */
export function loadStorageConfig(environment: NodeJS.ProcessEnv) {
  const settings = parseSettings(storageSettingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    dataDirectory: path.resolve(settings.DATA_DIRECTORY),
  };
}

/** Reads the server's settings. Throws a one-line error that names the first invalid one. */
export function loadConfig(environment: NodeJS.ProcessEnv) {
  const storageConfig = loadStorageConfig(environment);
  const settings = parseSettings(serverSettingsSchema, environment);
  const isProduction = settings.NODE_ENV === 'production';
  const tls = getTlsFiles(settings);
  if (isProduction) assertProductionSettings(settings);

  return {
    ...storageConfig,
    requiresTls: isProduction,
    jwtSecret: settings.JWT_SECRET,
    // Plain HTTP is allowed outside production, so by default it stays on this machine.
    host: settings.HOST ?? (isProduction ? undefined : '127.0.0.1'),
    port: settings.PORT,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    tls,
    trustedProxies: settings.TRUSTED_PROXIES,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
  };
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(descriptions.join('; '));
}

function getTlsFiles({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }: ServerSettings) {
  if (certFile && keyFile) return { certFile, keyFile };
  if (certFile || keyFile) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  return null;
}

function assertProductionSettings({ JWT_SECRET, TLS_CERT_FILE, TRUSTED_PROXIES }: ServerSettings) {
  if (
    JWT_SECRET.length < MIN_SECRET_LENGTH ||
    new Set(JWT_SECRET).size < MIN_SECRET_DISTINCT_CHARACTERS
  ) {
    throw new Error(
      `JWT_SECRET is too weak for production: use at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 48)`,
    );
  }
  if (!TLS_CERT_FILE && TRUSTED_PROXIES.length === 0) {
    throw new Error(
      'Production requires TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that terminates it',
    );
  }
}

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

function isOrigin(text: string): boolean {
  return URL.canParse(text) && new URL(text).origin === text;
}
