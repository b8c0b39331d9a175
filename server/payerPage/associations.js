import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';

const strings = s.listOf(s.string);
const describe = (summary, returns) => ({
  schema: { summary, response: { 200: returns } },
});

/** The files that let the installed app open `/r/…` links. Each is 404 until it is set up. */
export default async function associationRoutes(app, { ctx }) {
  const { ANDROID_PACKAGE, ANDROID_CERT_SHA256, IOS_APP_ID } = ctx.settings;
  const fingerprints = ANDROID_CERT_SHA256.map(print =>
    print.trim().toUpperCase(),
  ).filter(Boolean);

  app.get(
    '/.well-known/assetlinks.json',
    describe(
      'Vouches for the Android app',
      s.listOf(
        s.object({
          relation: strings,
          target: s.object({
            namespace: s.string,
            package_name: s.string,
            sha256_cert_fingerprints: strings,
          }),
        }),
      ),
    ),
    async () =>
      orNotFound(fingerprints.length) && [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: fingerprints,
          },
        },
      ],
  );

  app.get(
    '/.well-known/apple-app-site-association',
    describe(
      'Vouches for the iOS app',
      s.object({
        applinks: s.object({
          details: s.listOf(
            s.object({
              appIDs: strings,
              components: s.listOf(s.object({ '/': s.string })),
            }),
          ),
        }),
      }),
    ),
    async () => ({
      applinks: {
        details: [
          { appIDs: [orNotFound(IOS_APP_ID)], components: [{ '/': '/r/*' }] },
        ],
      },
    }),
  );
}
