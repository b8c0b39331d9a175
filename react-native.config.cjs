const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        // Its symbol upload fails an Xcode build that has no Firebase project.
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
