import 'leaflet/dist/leaflet.css';
import './frame/desktop.css';
import './frame/phone.css';

import { registerRootComponent } from 'expo';

import { installBackButton } from './device/backButton';
import DesktopFrame from './frame/DesktopFrame';
import { loadRoboto } from './frame/fonts';
import PhoneScreen from './frame/PhoneScreen';
import { previewControl } from './previewControl';

const MIN_DESKTOP_WIDTH = 860;

const isDesktop = window === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH;

window.previewControl = previewControl;
installBackButton();
loadRoboto();
registerRootComponent(isDesktop ? DesktopFrame : PhoneScreen);
