module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. ML Kit's usage metrics cannot be disabled
    // there, and it has no simulator binary.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
