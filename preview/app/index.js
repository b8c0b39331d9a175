import { AppRegistry, Dimensions } from 'react-native';
import { name } from '../../app.json';
import { phone } from '../../src/device/previewPhone';
import '../../index';
import { followNetworkSwitch } from './network';
import './app.css';

// react-native-web reports a font scale of 1, afresh after every resize.
function reportFontScale() {
  Dimensions.get('window').fontScale = phone.state.textScale;
}

reportFontScale();
Dimensions.addEventListener('change', reportFontScale);
followNetworkSwitch();
document.documentElement.lang = phone.state.language;
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
