import { loadConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'mysql://standbook@127.0.0.1/standbook',
  JWT_SECRET: '3f9a1c7e5b2d80463f9a1c7e5b2d8046',
  PUBLIC_URL: 'https://api.standbook.example',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'no-reply@standbook.example',
  OPERATOR_EMAIL: 'operator@standbook.example',
};

it('reports every missing setting in one error', () => {
  expect(() => loadConfig({})).toThrow(
    /DATABASE_URL: Required\s+JWT_SECRET: Required\s+SMTP_URL: Required\s+MAIL_FROM: Required/,
  );
});

it('refuses the address of another kind of database', () => {
  const environment = {
    ...REQUIRED_SETTINGS,
    DATABASE_URL: 'postgres://127.0.0.1/standbook',
  };

  expect(() => loadConfig(environment)).toThrow('DATABASE_URL');
});

it.each([
  ['JWT_SECRET', 'too-short'],
  ['JWT_SECRET', 'x'.repeat(64)],
  ['JWT_SECRET', 'please-change-me-before-going-to-production'],
  ['DATABASE_URL', 'mysql://standbook:change-me@127.0.0.1/standbook'],
  ['SMTP_URL', 'smtps://user:change-me@smtp.example.com:465'],
  ['PUBLIC_URL', ''],
])('refuses %s=%s', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    `${name}:`,
  );
});

it('uses the default for an empty variable', () => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PORT: '' }).port).toBe(3000);
});

it('listens on loopback and allows no browser origin by default', () => {
  expect(loadConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    corsOrigins: [],
  });
});
