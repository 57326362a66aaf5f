export const decodeImage = (file: ArrayBuffer) => createImageBitmap(new Blob([file]));
