import {Linking, Platform} from 'react-native';

function getMapUrl({place, lat, lng}) {
  const hasCoordinates = Number.isFinite(lat) && Number.isFinite(lng);
  const query = encodeURIComponent(place ?? '');
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${query}${hasCoordinates ? `&ll=${lat},${lng}` : ''}`;
  }
  return `geo:0,0?q=${hasCoordinates ? `${lat},${lng}` : query}`;
}

async function openUrl(url) {
  try {
    await Linking.openURL(url);
    return {status: 'success'};
  } catch {
    // Linking rejects, with no specific code, when no installed app handles the URL.
    return {status: 'unavailable'};
  }
}

export const links = {
  getInitialUrl() {
    return Linking.getInitialURL();
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },

  openUrl,

  openSettings() {
    return Linking.openSettings();
  },

  openMap(destination) {
    return openUrl(getMapUrl(destination));
  },
};
