// Gradle and Xcode run this before a release build: node requireSettings.js android|ios
const { env } = process;
const platform = process.argv[2];

const host = /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)+)$/.exec(
  env.TRANSIT_API_URL,
)?.[1];
const signing = [
  'TRANSIT_KEYSTORE_FILE',
  'TRANSIT_KEYSTORE_PASSWORD',
  'TRANSIT_KEY_ALIAS',
  'TRANSIT_KEY_PASSWORD',
];

const problems = [
  !host &&
    'TRANSIT_API_URL must be an HTTPS address with no port, path or final slash, such as https://api.example.com',
  !/^\+?\d[\d -]{6,}\d$/.test(env.TRANSIT_SUPPORT_PHONE) &&
    'TRANSIT_SUPPORT_PHONE must be the number that the support button calls',
  ...(platform === 'android'
    ? signing.map(name => !env[name] && `${name} must be set, for signing`)
    : [
        host &&
          host !== env.TRANSIT_LINK_HOST &&
          'TRANSIT_API_URL must be a build setting, not a line of .xcode.env, so that request links open the app',
      ]),
].filter(Boolean);

// Xcode lists lines that begin "error:".
problems.forEach(problem =>
  console.error(`error: ${problem}. See docs/phone.md.`),
);
process.exitCode = problems.length > 0 ? 1 : 0;
