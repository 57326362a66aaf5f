import 'react-native-webgpu';

/** Decoded by the system, off the JavaScript thread. */
export const decodeImage = (file: ArrayBuffer) => createImageBitmap(file);
