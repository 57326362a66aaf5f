export interface PickedFile {
  name: string;
  text: string;
}

export function checkFileSize(name: string, bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new Error(`${name} is larger than ${maxBytes / 1e6} MB.`);
}
